/**
 * A file number is free text, and a mediator may have typed a party's name beside it. Only its figures may reach
 * the lock screen (6325 md. 4). Null when it has none.
 */
export function lockScreenFileNo(fileNo: string): string | null {
  const figures = fileNo.match(/\d{4}\/\d+/) ?? fileNo.match(/\d+(?:[/.-]\d+)*/);
  return figures?.[0] ?? null;
}
