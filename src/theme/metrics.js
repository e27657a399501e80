export const spacing = { xs: 4, sm: 8, gap: 12, gutter: 16, lg: 24, xl: 32 };

export const radii = {
  field: 8,
  button: 12,
  tile: 14,
  card: 18,
  sheet: 24,
  pill: 999,
};

export const sizes = { touchTarget: 44, control: 52, headerBar: 52 };
