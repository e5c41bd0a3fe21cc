/** In groups of four, as it is printed. Apart from the checks, whose tables are large. */
export const formatIban = (compacted: string) => compacted.replace(/(.{4})(?=.)/g, '$1 ');
