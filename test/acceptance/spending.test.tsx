import { screen } from "expo-router/testing-library";
import { BREAD, MILK, storeList } from "../support/builders";
import { NOW, renderHome, renderListDetail } from "../support/render-app";
import {
  addItemByLine,
  getControl,
  getControlLabels,
  longPressList,
  pressControls,
} from "../support/user-actions";

test("4. a bought item appears in today's total and in its category", async () => {
  await renderListDetail({ items: [MILK, BREAD] });

  await pressControls("Milk", "Back", "Spending", "Day");

  expect(screen.getByLabelText("Spent today €2.40")).toBeOnTheScreen();
  expect(getControl("Dairy, €2.40, 100%")).toBeOnTheScreen();
});

test("6. the year chart has 12 bars, two non-zero, and a pressed bar shows its amount", async () => {
  await renderHome({
    items: [
      { ...MILK, boughtAt: "2026-03-10T10:00" },
      { ...BREAD, boughtAt: "2026-08-20T10:00" },
    ],
  });

  await pressControls("Spending", "Year", "Previous year", /^August 2026:/);

  const barLabels = getControlLabels("button", /2026: €/);
  expect(barLabels).toHaveLength(12);
  expect(barLabels.filter((label) => !label.endsWith("€0.00"))).toEqual([
    "March 2026: €2.40",
    "August 2026: €2.50",
  ]);
  expect(screen.getByText(/^Aug · €2\.50/)).toBeOnTheScreen();
});

test("8. an unpriced purchase is counted and leaves the total unchanged", async () => {
  const { repository } = await renderListDetail();
  await storeList(repository, { name: "Earlier", items: [{ ...MILK, boughtAt: NOW }] });

  await addItemByLine("Soap");
  await pressControls("Soap", "Back", "Spending");

  expect(screen.getByText("1 items without price")).toBeOnTheScreen();
  expect(screen.getByLabelText("Spent today €2.40")).toBeOnTheScreen();
});

test("10. a deleted list leaves Home and Spending", async () => {
  const { list } = await renderHome({ items: [{ ...MILK, boughtAt: NOW }] });
  await pressControls("Spending", "Back");

  await longPressList(list.id);
  await pressControls("Delete", "Delete list");

  expect(screen.getByText("No lists yet")).toBeOnTheScreen();
  await pressControls("Spending");
  expect(screen.getByText("No purchases in this period")).toBeOnTheScreen();
});
