/** Where the API is, without a trailing slash. */
export type ApiUrl = () => string;
