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

const MAX_RECENT_TEMPLATE_COUNT = 5;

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

export async function addRecentTemplate(connection, templateId) {
  const { recentTemplateIds } = await getSettings(connection);
  const templateIds = [...new Set([templateId, ...recentTemplateIds])];
  await updateSettings(connection, { recentTemplateIds: templateIds.slice(0, MAX_RECENT_TEMPLATE_COUNT) });
}

/** Sets the default technician, unless there is one. */
export async function initializeDefaultTechnician(connection, technicianName) {
  const settings = await getSettings(connection);
  if (!settings.technicianName) {
    await updateSettings(connection, { technicianName });
  }
}
