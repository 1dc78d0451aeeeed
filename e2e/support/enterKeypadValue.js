const KEY_NAMES = { ".": "separator", "-": "sign" };

/** Types `text`, such as "-5.5", on the runner's keypad. */
export async function enterKeypadValue(app, text) {
  for (const character of text) {
    const name = KEY_NAMES[character] ? app.t(`runner:keypad.${KEY_NAMES[character]}`) : character;
    await app.page.getByRole("button", { name, exact: true }).click();
  }
}
