interface Address {
  street: string | null;
  postcode: string | null;
  city: string | null;
}

/** Street, then postcode and town. A part that the portfolio lacks is left out. */
export const addressLines = ({ street, postcode, city }: Address) =>
  [street ?? '', [postcode, city].join(' ').trim()].filter(Boolean);
