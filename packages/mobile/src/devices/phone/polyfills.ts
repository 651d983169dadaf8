// The globals that Hermes lacks: crypto.getRandomValues for uuid, and TextDecoder,
// which cborg constructs on import.
import '@bacons/text-decoder/install';
import 'react-native-get-random-values';
