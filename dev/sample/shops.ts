import type { STARTING_CATEGORIES, STARTING_GRADES } from '../../src/domain/catalogue';
import { ACTIVE_PRODUCTS, type SampleProduct } from './products';
import { createStableId, RandomGenerator } from './random';
import { BUILDINGS, type Building } from './streets';
import { FEMALE_NAMES, MALE_NAMES, SHOP_NAME_WORDS, SHOP_NOTES } from './textFixtures';

type CategoryName = (typeof STARTING_CATEGORIES)[number];
type GradeCode = (typeof STARTING_GRADES)[number]['code'];

export interface Shop extends Building {
  id: string;
  code: string;
  name: string;
  contact: string;
  phone: string;
  notes: string;
  category: CategoryName;
  grade: GradeCode;
  typicalOrder: { product: SampleProduct; qty: number }[];
}

interface ShopType {
  category: CategoryName;
  /** The relative frequency of this type. */
  weight: number;
  grades: GradeCode[];
  nameTemplates: string[];
}

const SHOP_COUNT = 190;
const FIRST_SHOP_CODE = 417;

const SHOP_TYPES: ShopType[] = [
  {
    category: 'Grocery',
    weight: 4,
    grades: ['A', 'B', 'B', 'C', 'C', 'D'],
    nameTemplates: ['Toko {word}', 'Toko {word} {word}'],
  },
  {
    category: 'Kiosk',
    weight: 4,
    grades: ['C', 'C', 'D', 'E'],
    nameTemplates: ['Warung {contact}', 'Kios {word}'],
  },
  {
    category: 'Minimarket',
    weight: 2,
    grades: ['A', 'B', 'B', 'C'],
    nameTemplates: ['{word} Mart', 'Swalayan {word}'],
  },
  { category: 'Pharmacy', weight: 1, grades: ['B', 'C', 'D'], nameTemplates: ['Apotek {word}'] },
  {
    category: 'Wholesale',
    weight: 1,
    grades: ['A', 'A', 'B'],
    nameTemplates: ['{word} {word}', 'Grosir {word}'],
  },
];
const WEIGHTED_SHOP_TYPES = SHOP_TYPES.flatMap((type) => Array<ShopType>(type.weight).fill(type));

/** The number of lines in a grade's typical order, and the maximum quantity of each line. */
const ORDER_SIZE_BY_GRADE: Record<GradeCode, number> = { A: 7, B: 5, C: 4, D: 3, E: 2 };

export function generateShop(building: Building, seed: string): Shop {
  const random = new RandomGenerator('shop', seed);
  const { category, grades, nameTemplates } = random.pickItem(WEIGHTED_SHOP_TYPES);
  const grade = random.pickItem(grades);
  const orderSize = ORDER_SIZE_BY_GRADE[grade];
  const contact = random.nextBoolean(0.55)
    ? `Ibu ${random.pickItem(FEMALE_NAMES)}`
    : `Pak ${random.pickItem(MALE_NAMES)}`;
  let name = random.pickItem(nameTemplates).replace('{contact}', contact);
  for (const word of random.sampleItems(SHOP_NAME_WORDS, 2)) name = name.replace('{word}', word);

  return {
    ...building,
    id: createStableId('shop', seed),
    code: '',
    name,
    contact,
    phone: `0812 555${random.nextInteger(0, 9)} ${random.nextInteger(1000, 9999)}`,
    notes: random.nextBoolean(0.35) ? random.pickItem(SHOP_NOTES) : '',
    category,
    grade,
    typicalOrder: random
      .sampleItems(ACTIVE_PRODUCTS, orderSize)
      .map((product) => ({ product, qty: random.nextInteger(1, orderSize) })),
  };
}

/** Generates the shops that exist before the sample's first day, with unique names and addresses. */
export function generateInitialShops(): Shop[] {
  const usedNames = new Set<string>();
  return new RandomGenerator('shops').sampleItems(BUILDINGS, SHOP_COUNT).map((building, index) => {
    let shop = generateShop(building, `${index}`);
    for (let attempt = 1; usedNames.has(shop.name); attempt++)
      shop = generateShop(building, `${index}/${attempt}`);
    usedNames.add(shop.name);
    return { ...shop, code: String(FIRST_SHOP_CODE + index).padStart(5, '0') };
  });
}
