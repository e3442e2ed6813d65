export const fieldMissing = (label: string) => `“${label}” alanı boş veya belgeden çıkarılmış.`;
