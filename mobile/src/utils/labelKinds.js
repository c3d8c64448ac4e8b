/** The two kinds of label that a team defines, by their name in the roster. */
export const LABEL_KINDS = {
  categories: { singular: 'category', field: 'categoryId', example: 'Cleaning, Stock or Opening' },
  locations: { singular: 'location', field: 'locationId', example: 'Kitchen, Bar or Cellar' },
};
