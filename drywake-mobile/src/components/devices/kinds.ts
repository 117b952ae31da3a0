import Bluetooth from 'lucide-react-native/icons/bluetooth';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Kayak from 'lucide-react-native/icons/kayak';

export const DEVICE_KINDS = {
  ergometer: { label: 'Ergometer', icon: Kayak },
  hr: { label: 'Heart-rate strap', icon: HeartPulse },
  possibleErgometer: { label: 'Possibly an ergometer', icon: Kayak },
  unknown: { label: 'Unknown device', icon: Bluetooth },
};
