// Common flooring and tile items. They have no prices, because those are the contractor's own.

const UNITS_BY_CATEGORY = {
  Materials: {
    'Vinyl plank': 'sqft',
    'Laminate flooring': 'sqft',
    'Engineered hardwood': 'sqft',
    'Porcelain tile': 'sqft',
    'Thinset and grout': 'sqft',
    Underlayment: 'sqft',
    'Carpet and pad': 'sqyd',
  },
  Labor: {
    'Install plank': 'sqft',
    'Install hardwood': 'sqft',
    'Install floor tile': 'sqft',
    'Install wall tile': 'sqft',
    'Install carpet': 'sqyd',
    'Sand and refinish': 'sqft',
    'General labor': 'hr',
  },
  Removal: {
    'Remove existing tile': 'sqft',
    'Remove carpet and pad': 'sqft',
    'Haul away debris': 'ea',
    'Pull and reset toilet': 'ea',
  },
  Prep: {
    'Level subfloor': 'sqft',
    'Cement backer board': 'sqft',
    'Waterproofing membrane': 'sqft',
  },
  Trim: {
    Baseboard: 'lf',
    'Quarter round': 'lf',
    'Transition strip': 'ea',
    'Stair nose': 'ea',
  },
};

/** @type {{name: string, unit: string, category: string}[]} */
export const STARTER_PRICE_ITEMS = Object.entries(UNITS_BY_CATEGORY).flatMap(
  ([category, unitsByName]) =>
    Object.entries(unitsByName).map(([name, unit]) => ({
      name,
      unit,
      category,
    })),
);
