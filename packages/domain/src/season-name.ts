/** Adds 1 to each number: "2026/27" gives "2027/28". A name without a number gives "". */
export function suggestNextSeasonName(season: string): string {
  const name = season.replace(/\d+/g, (digits) =>
    String(Number(digits) + 1).padStart(digits.length, '0'),
  );
  return name === season ? '' : name;
}
