import { networkInterfaces } from 'node:os';
import app from '../mobile/package.json' with { type: 'json' };
import { readablePassword } from '../server/platform/tokens.ts';
import { buildAll } from './lib/builds.ts';
import { runBuiltProgram } from './lib/foreground.ts';
import { inProject, SetupError, show } from './lib/project.ts';

function localNetworkAddress(): string {
  const found = Object.entries(networkInterfaces())
    .filter(([name]) => !/^(docker|br-|veth|virbr|vmnet|vEthernet|utun|tun)/.test(name))
    .flatMap(([, addresses]) => addresses ?? [])
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!found) throw new SetupError('This computer is on no network. Join the same Wi-Fi as the phone.');
  return found.address;
}

const host = process.env.HOST ?? localNetworkAddress();
const port = process.env.PORT ?? '4001';
const address = `http://${host}:${port}`;
// Anyone on the network can reach this demo, so it never has the published password.
const password = readablePassword();

const sdk = /\d+/.exec(app.dependencies.expo)?.[0];

await buildAll();
const demo = runBuiltProgram(['demo'], {
  HOST: host,
  PORT: port,
  PUBLIC_URL: address,
  DATA_DIR: process.env.DATA_DIR ?? inProject('data', 'phone'),
  DEMO_PASSWORD: password,
});
console.log(`
Put the phone on this computer's Wi-Fi, and open the app in one of these ways.

With no Expo account:
  Android   Install Expo Go for SDK ${sdk} from https://expo.dev/go, and scan the QR code.
  Either    Leave this running, and in mobile/ run "npx expo run:android --device" (needs
            Android Studio) or "npx expo run:ios --device" (needs Xcode and an Apple ID).
With an Expo account:
  iPhone    Get Expo Go for SDK ${sdk} (see https://expo.dev/go). Sign in there, and to the same
            account here with "npx expo login". Start this again, and scan the QR code.

Each Expo Go runs one SDK, and the one in the phone's store may not be ${sdk}.
Sign in to ${address} as tech@demo.example with the password ${password}
`);
const expo = show('expo', ['start', '--go', '--lan', ...process.argv.slice(2)], {
  cwd: inProject('mobile'),
  env: { WORKSHOP_SERVER_URL: address, REACT_NATIVE_PACKAGER_HOSTNAME: host, EXPO_NO_TELEMETRY: '1' },
  reject: false,
});

const { exitCode } = await Promise.race([demo, expo]);
demo.kill();
expo.kill();
process.exitCode = exitCode;
