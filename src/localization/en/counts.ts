export function number(value: number): string {
  return value.toLocaleString('en');
}

/** "1 day", "1,200 days". */
export function count(value: number, noun: string): string {
  return `${number(value)} ${noun}${value === 1 ? '' : 's'}`;
}
