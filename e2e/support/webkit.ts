import { execa } from 'execa';
import getPort from 'get-port';
import { locate, virtualScreen, webKit } from '../../scripts/lib/programs';
import { until } from '../../scripts/lib/until';

/** Safari's engine, on a screen of its own. Playwright drives only its own build of WebKit, so this speaks WebDriver. */
export async function startWebKit() {
  const port = await getPort({ host: '127.0.0.1' });
  const screen = execa(locate(virtualScreen), ['-displayfd', '1', '-nolisten', 'tcp'], { reject: false });
  const display = await new Promise((resolve) => screen.stdout.once('data', resolve));
  const driver = execa(locate(webKit), [`--port=${port}`], {
    env: { DISPLAY: `:${Number(display)}`, WEBKIT_DISABLE_COMPOSITING_MODE: '1' },
    stdio: 'ignore',
    reject: false,
  });

  async function command<Value>(method: string, path: string, body?: object) {
    const answer = await fetch(`http://127.0.0.1:${port}${path}`, { method, body: JSON.stringify(body) });
    const { value } = (await answer.json()) as { value: Value };
    if (!answer.ok)
      throw new Error(`WebKit refused ${path} ${JSON.stringify(body)}: ${JSON.stringify(value)}`);
    return value;
  }

  await until('WebKit to start', () => command('GET', '/status'));
  const { sessionId } = await command<{ sessionId: string }>('POST', '/session', { capabilities: {} });
  const session = `/session/${sessionId}`;

  /** Waits for an element, brings it into view, and gives its address. */
  async function find(xpath: string) {
    // The driver's own waiting fails when a page loads meanwhile.
    const found = await until(xpath, () =>
      command<object>('POST', `${session}/element`, { using: 'xpath', value: xpath }),
    );
    // The driver would not wait for the page's own smooth scrolling.
    const script = "arguments[0].scrollIntoView({ block: 'center', behavior: 'instant' })";
    await command('POST', `${session}/execute/sync`, { script, args: [found] });
    return `${session}/element/${Object.values(found)[0]}`;
  }

  return {
    find,
    open: (url: string) => command('POST', `${session}/url`, { url }),
    click: async (xpath: string) => command('POST', `${await find(xpath)}/click`, {}),
    type: async (xpath: string, text: string) => command('POST', `${await find(xpath)}/value`, { text }),
    async close() {
      await command('DELETE', session);
      driver.kill();
      screen.kill();
    },
  };
}
