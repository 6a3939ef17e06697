import type { Product } from '../../src/domain/catalogue';
import type { Money } from '../../src/domain/money';
import { createStableId } from './random';

export type SampleProduct = Omit<Product, 'teamId'>;

const ROWS_BY_SKU_PREFIX: Record<string, [name: string, unit: string, unitPrice: Money][]> = {
  DRK: [
    ['Jasmine tea 350 ml', 'case of 24', '12.50'],
    ['Green tea 350 ml', 'case of 24', '13.20'],
    ['Mineral water 600 ml', 'case of 24', '5.40'],
    ['Mineral water 1.5 l', 'case of 12', '5.90'],
    ['Iced coffee 240 ml', 'case of 24', '16.80'],
    ['Guava juice 250 ml', 'case of 24', '11.40'],
    ['Mango juice 250 ml', 'case of 24', '11.40'],
    ['Coconut water 330 ml', 'case of 12', '9.60'],
    ['Soy milk 200 ml', 'case of 24', '10.20'],
    ['Lime soda 330 ml', 'case of 24', '12.00'],
    ['Ground coffee 250 g', 'bag', '6.20'],
    ['Ginger drink 25 g', 'box of 20', '3.80'],
  ],
  SNK: [
    ['Rice crackers 200 g', 'pack of 5', '4.00'],
    ['Prawn crackers 100 g', 'pack of 10', '7.50'],
    ['Cassava chips 150 g', 'pack of 10', '6.80'],
    ['Banana chips 120 g', 'pack of 10', '7.20'],
    ['Tempeh chips 100 g', 'pack of 10', '6.40'],
    ['Roasted peanuts 80 g', 'box of 20', '8.60'],
    ['Chocolate wafers 50 g', 'box of 24', '6.00'],
    ['Coconut biscuits 180 g', 'box of 12', '8.40'],
    ['Butter cookies 450 g', 'tin', '4.70'],
    ['Ginger sweets 125 g', 'pack of 10', '5.30'],
    ['Seaweed snack 20 g', 'box of 12', '7.80'],
    ['Pandan cake 30 g', 'box of 24', '5.70'],
  ],
  KIT: [
    ['Coconut milk 1 l', 'case of 12', '18.90'],
    ['Palm sugar 500 g', 'block', '3.10'],
    ['Sweet soy sauce 275 ml', 'case of 12', '10.80'],
    ['Chilli sauce 340 ml', 'case of 12', '11.70'],
    ['Oyster sauce 135 ml', 'case of 12', '9.30'],
    ['Shrimp paste 50 g', 'box of 20', '7.00'],
    ['Cooking oil 1 l', 'case of 12', '21.60'],
    ['Fried shallots 100 g', 'pack of 10', '9.50'],
    ['Rendang paste 50 g', 'box of 12', '6.60'],
    ['Fried rice seasoning 20 g', 'box of 24', '4.30'],
    ['Chicken stock 100 g', 'box of 12', '5.80'],
    ['Sea salt 250 g', 'pack of 20', '4.40'],
  ],
  DRY: [
    ['Fragrant rice 5 kg', 'sack', '7.90'],
    ['Red rice 1 kg', 'pack of 5', '9.80'],
    ['Sticky rice 1 kg', 'pack of 5', '9.20'],
    ['Fried noodles 85 g', 'case of 40', '9.90'],
    ['Chicken noodle soup 75 g', 'case of 40', '9.40'],
    ['Rice vermicelli 200 g', 'pack of 10', '5.60'],
    ['Wheat flour 1 kg', 'case of 12', '11.90'],
    ['Tapioca flour 500 g', 'case of 20', '10.50'],
    ['Cane sugar 1 kg', 'case of 12', '15.60'],
    ['Mung beans 500 g', 'pack of 10', '10.90'],
    ['Sardines in chilli 155 g', 'case of 24', '17.30'],
    ['Condensed milk 370 g', 'case of 24', '22.80'],
  ],
  HOM: [
    ['Lime dish soap 400 ml', 'case of 12', '9.70'],
    ['Washing powder 800 g', 'case of 12', '17.90'],
    ['Floor cleaner 750 ml', 'case of 12', '12.30'],
    ['Lemongrass soap 85 g', 'box of 24', '8.20'],
    ['Aloe shampoo 170 ml', 'case of 12', '16.40'],
    ['Herbal toothpaste 120 g', 'box of 12', '11.20'],
    ['Hand wash 200 ml', 'case of 12', '10.60'],
    ['Facial tissues 200 sheets', 'pack of 10', '8.80'],
    ['Wet wipes 50 sheets', 'case of 12', '9.10'],
    ['Mosquito coils', 'box of 30', '7.40'],
    ['Eucalyptus oil 60 ml', 'box of 12', '19.50'],
    ['Household candles', 'box of 24', '4.90'],
  ],
};

const INACTIVE_PRODUCT_NAMES = ['Shrimp paste 50 g', 'Household candles'];

export const PRODUCTS: readonly SampleProduct[] = Object.entries(ROWS_BY_SKU_PREFIX).flatMap(
  ([skuPrefix, rows]) =>
    rows.map(([name, unit, unitPrice], index) => ({
      id: createStableId('product', name),
      name,
      sku: `${skuPrefix}-${101 + index}`,
      unit,
      unitPrice,
      active: !INACTIVE_PRODUCT_NAMES.includes(name),
    })),
);

export const ACTIVE_PRODUCTS = PRODUCTS.filter(({ active }) => active);
