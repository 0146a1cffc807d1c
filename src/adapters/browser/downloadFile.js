/** Saves `text` through the browser's downloads. */
export const downloadFile = async ({ name, mimeType, text }) => {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
};
