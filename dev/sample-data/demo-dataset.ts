/** A year of one household's shopping, with four lists in progress. */
import { subDays } from "date-fns/subDays";
import { subMinutes } from "date-fns/subMinutes";
import type { ListDetail } from "@/lib/domain/entities";
import { buildSampleList, parseSampleItem, type SampleItem } from "./sample-list";
import { createSeededRandom, type SeededRandom } from "./seeded-random";

const STAPLES = `2 Milk 1.20; Bread 2.50; 12 Eggs for 3.50; 1.5 kg Apples 3.13; 1.2 kg Bananas 1.79;
  0.8 kg Tomatoes 2.80; 0.8 kg Chicken thighs 9.45; 2 l Orange juice 2.99; 4 Yoghurt 0.95`;

const OCCASIONAL_ITEMS = `350 g Cheddar 12.90/kg; 2 pack Butter 2.49; 500 g Pasta 1.29; Coffee 6.49;
  2 kg Potatoes 1.45; 3 Lemons for 1.00; 0.4 kg Salmon fillet 25.50; 4 Croissants 0.89; Dish soap 1.79;
  1 pack Toilet paper 4.95; Toothpaste 2.35; Shampoo 3.79; Olive oil 7.90; Red wine 8.50; Spinach 1.99;
  0.5 kg Ground beef 10.90; 1 kg Rice 2.19; 2 Avocados 1.15; Laundry detergent 8.99; 1 kg Onions 1.39`;

const DAYS_PER_YEAR = 365;

function drawPurchases(random: SeededRandom, catalog: string, percentage: number): SampleItem[] {
  return catalog
    .split(";")
    .filter(() => random.drawBoolean(percentage))
    .map(parseSampleItem)
    .map((item) => ({
      ...item,
      bought: true,
      unitPrice: random.drawBoolean(3)
        ? null
        : Math.round(((item.unitPrice ?? 0) * random.drawInteger(92, 106)) / 100),
    }));
}

function buildPastTrips(random: SeededRandom, now: Date): ListDetail[] {
  const trips: ListDetail[] = [];
  for (let daysAgo = 6; daysAgo < DAYS_PER_YEAR; daysAgo += 7) {
    const weeklyItems = [
      ...drawPurchases(random, STAPLES, 85),
      ...drawPurchases(random, OCCASIONAL_ITEMS, 35),
    ];
    trips.push(
      buildSampleList(
        random,
        subDays(now, daysAgo),
        { name: "Weekly", status: "archived", budget: 7500 },
        weeklyItems,
      ),
      buildSampleList(
        random,
        subDays(now, daysAgo + random.drawInteger(2, 4)),
        { name: "Corner shop", status: "archived" },
        drawPurchases(random, `${STAPLES};${OCCASIONAL_ITEMS}`, 18),
      ),
    );
  }
  return trips;
}

export function buildDemoDataset(now: Date): ListDetail[] {
  const random = createSeededRandom(1);
  const parseItems = (lines: string): SampleItem[] =>
    lines.split(";").map((line) => parseSampleItem(line.trim()));
  return [
    ...buildPastTrips(random, now).reverse(),
    buildSampleList(
      random,
      subDays(now, 4),
      { name: "Pharmacy", type: "other" },
      parseItems("Plasters 3.30; Vitamins 6.50"),
    ),
    buildSampleList(
      random,
      subDays(now, 3),
      { name: "Home essentials", type: "home", budget: 6000 },
      parseItems(`[x] Laundry detergent 8.99; [x] 2 pack Toilet paper 4.95; [x] Bin bags 3.49;
        [x] Shampoo 3.79; [x] 1 pack Batteries 7.00; 2 Light bulbs 3.99`),
    ),
    buildSampleList(
      random,
      subDays(now, 1),
      { name: "Birthday dinner", type: "event", budget: 5000, note: "Six guests on Saturday" },
      [
        { ...parseSampleItem("Chocolate cake 24.00"), note: "Order by Thursday" },
        ...parseItems("0.8 kg Salmon fillet 25.50; 1 pack Candles 2.50; [x] 2 Sparkling wine 9.00"),
      ],
    ),
    buildSampleList(
      random,
      subMinutes(now, 5),
      { name: "Weekly", budget: 5000 },
      parseItems(`Bread 2.50; 0.8 kg Chicken thighs 9.45; 2 l Orange juice 2.99; Dish soap;
        [x] 2 Milk 1.20; [x] 1.5 kg Apples 3.13; [x] 350 g Cheddar 12.90/kg`),
    ),
  ];
}
