// The simulated wearable's SMP server for one connection: it reassembles
// requests, runs their commands and sends the responses.
import type { Clock } from '../../src/devices/clock';
import {
  createSmpReassembler,
  encodeSmpFrame,
  isSameCommand,
  SMP_COMMANDS,
  type SmpFrame,
} from '../../src/wearable/firmware/smpFrames';
import { SMP_ERRORS, type ImageManagement } from './imageManagement';

const BUFFER_SIZE = 512;
// Slow enough to start a walk or cut the link during an upload of the sample image.
const RESPONSE_DELAY_MS = 150;

type CommandName = keyof typeof SMP_COMMANDS;

interface SmpServerOptions {
  clock: Clock;
  imageManagement: ImageManagement;
  sendFrame: (bytes: Uint8Array) => void;
  onResetRequest: () => void;
}

/** Returns the handler for packets written to the SMP characteristic. */
export function createSmpServer({
  clock,
  imageManagement,
  sendFrame,
  onResetRequest,
}: SmpServerOptions): (packet: Uint8Array) => void {
  const addPacket = createSmpReassembler();
  const handlers: Record<CommandName, (body: unknown) => object> = {
    ...imageManagement,
    readParameters: () => ({ buf_size: BUFFER_SIZE, buf_count: 2 }),
    reset: () => {
      onResetRequest();
      return {};
    },
  };

  function runCommand(request: SmpFrame): object {
    const names = Object.keys(handlers) as CommandName[];
    const name = names.find(candidate =>
      isSameCommand(SMP_COMMANDS[candidate], request)
    );
    return name ? handlers[name](request.body) : SMP_ERRORS.notSupported;
  }

  return packet => {
    const request = addPacket(packet);
    if (!request || encodeSmpFrame(request).length > BUFFER_SIZE) return;
    const response = encodeSmpFrame({
      ...request,
      operation: request.operation + 1,
      body: runCommand(request),
    });
    clock.startTimeout(() => sendFrame(response), RESPONSE_DELAY_MS);
  };
}
