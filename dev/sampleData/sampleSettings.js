export const SAMPLE_SETTINGS = {
  companyName: "Example Haustechnik",
  companyAddress: "Werkstraße 1, 20095 Hamburg",
  companyPhone: "+49 40 5550 9000",
  companyEmail: "office@example.com",
  technicianName: "M. Example",
};
