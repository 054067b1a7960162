function downloadFile(url, fileName) {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}

/** A `Sharer` that downloads the file, as a desktop browser has no share sheet. */
export const downloadSharer = {
  shareImage: async (uri) => downloadFile(uri, 'bowball.png'),
  shareTextFile: async ({ name, mimeType, text }) =>
    downloadFile(URL.createObjectURL(new Blob([text], { type: mimeType })), name),
};

export const browserFileReader = {
  readText: (asset) => asset.file.text(),
};

export const browserSystemSettings = {
  open: async () => window.alert("On a phone, this opens Bowball's page in the system settings."),
};
