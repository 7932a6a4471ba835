import Martini from 'lucide-react-native/icons/martini';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Warehouse from 'lucide-react-native/icons/warehouse';
import type {VenueKind} from '../../api/schema';
import type {IconComponent} from '../../components/Icon';

export const VENUE_KINDS: VenueKind[] = ['venue', 'bar', 'shop'];

export const VENUE_ICONS: Record<VenueKind, IconComponent> = {
  venue: Warehouse,
  bar: Martini,
  shop: ShoppingBag,
};
