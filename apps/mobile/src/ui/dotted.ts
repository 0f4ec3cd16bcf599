/** Short facts on one line: "Updated 14:05 · Open-Meteo". */
export const dotted = (...facts: (string | false | null | undefined)[]) => facts.filter(Boolean).join(' · ');
