import type { EmulatorPorts } from '../../emulators/emulatorSettings';

export function readEmulatorPorts(): EmulatorPorts {
  const text = process.env.EMULATOR_PORTS;
  if (!text)
    throw new Error('EMULATOR_PORTS is not set; use npm run test:emulators or runWithEmulators');
  return JSON.parse(text) as EmulatorPorts;
}
