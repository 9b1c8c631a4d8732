// Row i, column j of the Verhoeff tables is character j of entry i.
// prettier-ignore
const VERHOEFF_PRODUCTS = [
  "0123456789", "1234067895", "2340178956", "3401289567", "4012395678",
  "5987604321", "6598710432", "7659821043", "8765932104", "9876543210",
];
// prettier-ignore
const VERHOEFF_PERMUTATIONS = [
  "0123456789", "1576283094", "5803796142", "8916043527",
  "9453126870", "4286573901", "2793806415", "7046913258",
];

export function isVerhoeffValid(digits: string): boolean {
  const checksum = [...digits].reverse().reduce((product, digit, index) => {
    const permuted = Number(VERHOEFF_PERMUTATIONS[index % 8]?.[Number(digit)]);
    return Number(VERHOEFF_PRODUCTS[product]?.[permuted]);
  }, 0);
  return checksum === 0;
}

export function isLuhnMod36Valid(characters: string): boolean {
  const checksum = [...characters].reverse().reduce((sum, character, index) => {
    const weighted = parseInt(character, 36) * (index % 2 === 0 ? 1 : 2);
    return sum + Math.floor(weighted / 36) + (weighted % 36);
  }, 0);
  return checksum % 36 === 0;
}
