const DEFAULT_SETTINGS = {
  language: "system",
  companyName: "",
  companyAddress: "",
  companyPhone: "",
  companyEmail: "",
  logoPath: null,
  technicianName: "",
  recentTemplateIds: [],
  lastDeviceId: null,
  deviceChannelIds: {},
  lastBackupAt: null,
};

export async function getSettings(connection) {
  const rows = await connection.getAll("SELECT key, json_value FROM settings");
  return { ...DEFAULT_SETTINGS, ...Object.fromEntries(rows.map((row) => [row.key, JSON.parse(row.jsonValue)])) };
}

export async function updateSettings(connection, changes) {
  for (const [key, value] of Object.entries(changes)) {
    await connection.run("INSERT OR REPLACE INTO settings (key, json_value) VALUES (?, ?)", [
      key,
      JSON.stringify(value),
    ]);
  }
}
