const KB = 1024;

export const DRINKS_MAX = 10_000;
export const PICTURE_BYTES_MAX = 512 * KB;
export const MARKDOWN_MAX = 50_000;

/** Any other file that is read whole, so that a stray giant is refused unread. */
export const FILE_BYTES_MAX = 8 * KB * KB;
