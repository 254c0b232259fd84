/** Where the page posts HTML, and its server answers with a PDF. */
export const PRINT_PATH = "/print";
