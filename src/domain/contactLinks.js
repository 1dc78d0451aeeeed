const PHONE_NUMBER_PATTERN = /^\(?\+?[\d\s()/.\-\u2010-\u2015]+$/;
const MIN_DIGIT_COUNT = 3;
// Contact apps wrap a copied number in these invisible marks.
const DIRECTION_MARK_PATTERN = /[\u200e\u200f\u202a-\u202e]/g;

function getDialString(phone) {
  // In "+49 (0)40 …" the trunk prefix in brackets is not dialled.
  const dialledPart = phone.replace(/(\d\s*)\(0\)/, "$1");
  return dialledPart.replace(/[^\d+]/g, "");
}

export function isPhoneNumber(text) {
  const visibleText = text.replace(DIRECTION_MARK_PATTERN, "");
  return PHONE_NUMBER_PATTERN.test(visibleText) && getDialString(visibleText).length >= MIN_DIGIT_COUNT;
}

export function getPhoneUrl(phone) {
  return `tel:${getDialString(phone)}`;
}

export function getMailUrl(email) {
  return `mailto:${email.split("@").map(encodeURIComponent).join("@")}`;
}
