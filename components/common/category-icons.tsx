import type { ReactElement } from "react";
import { IconTile } from "@/components/ui/icon-tile";
import {
  BeefIcon,
  CarrotIcon,
  CroissantIcon,
  CupSodaIcon,
  type LucideIcon,
  MilkIcon,
  PackageIcon,
  SoapDispenserDropletIcon,
  SprayCanIcon,
} from "@/components/ui/icons";
import { useAppTheme } from "@/components/ui/theme-context";
import type { ItemCategory } from "@/lib/domain/entities";

export const CATEGORY_ICONS: Record<ItemCategory, LucideIcon> = {
  produce: CarrotIcon,
  dairy: MilkIcon,
  meat: BeefIcon,
  bakery: CroissantIcon,
  household: SprayCanIcon,
  personal: SoapDispenserDropletIcon,
  drinks: CupSodaIcon,
  other: PackageIcon,
};

export function CategoryTile({ category }: { category: ItemCategory }): ReactElement {
  return (
    <IconTile icon={CATEGORY_ICONS[category]} color={useAppTheme().colors.category[category]} />
  );
}
