// The names and icons of the place categories.
import type { Category } from '@noonward/shared';
import type { LucideIcon } from 'lucide-react-native';
import Bus from 'lucide-react-native/icons/bus';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Landmark from 'lucide-react-native/icons/landmark';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Utensils from 'lucide-react-native/icons/utensils';

export const CATEGORY_DETAILS: Record<
  Category,
  { label: string; icon: LucideIcon }
> = {
  food: { label: 'Food', icon: Utensils },
  shops: { label: 'Shops', icon: ShoppingBag },
  transport: { label: 'Transport', icon: Bus },
  health: { label: 'Health', icon: HeartPulse },
  services: { label: 'Services', icon: Landmark },
};
