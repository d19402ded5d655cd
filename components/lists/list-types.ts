import {
  HouseIcon,
  type LucideIcon,
  PartyPopperIcon,
  ShapesIcon,
  ShoppingBasketIcon,
} from "@/components/ui/icons";
import type { ListType } from "@/lib/domain/entities";

export const LIST_TYPE_DISPLAY: Record<ListType, { label: string; icon: LucideIcon }> = {
  groceries: { label: "Groceries", icon: ShoppingBasketIcon },
  home: { label: "Home", icon: HouseIcon },
  event: { label: "Event", icon: PartyPopperIcon },
  other: { label: "Other", icon: ShapesIcon },
};
