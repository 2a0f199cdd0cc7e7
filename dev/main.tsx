import {createRoot} from 'react-dom/client';
import App from '../App';
import type {Services} from '../src/services/Services';
import {Notice} from './Notice';
import {prepareForOffline} from './offline';
import {createBrowserServices} from './services/createBrowserServices';
import {claimDatabase} from './services/database';
import {system} from './services/system';

const root = createRoot(document.getElementById('root')!);

/** A long press belongs to the app. Text fields keep their menu for pasting. */
function suppressContextMenu(event: Event): void {
  if (!(event.target as Element).matches('input, textarea')) {
    event.preventDefault();
  }
}

function topDialog(): Element | undefined {
  return [...document.querySelectorAll('[role=dialog]')].at(-1);
}

/** A browser clicks whatever is under a finger that lifts, even a dialog that its long press has just opened. */
function suppressStrayClicks(): void {
  let before: Element | undefined;
  document.addEventListener('touchstart', () => (before = topDialog()));
  document.addEventListener('touchend', event => {
    if (event.cancelable && topDialog() !== before) {
      event.preventDefault();
    }
  });
}

/** Each demo address is loaded once, so a reload keeps whatever was done to it since. */
async function loadDemoIfAsked(services: Services): Promise<void> {
  const query = new URLSearchParams(window.location.search);
  const marker = `loaded:${query}`;
  if (query.has('demo') && !localStorage.getItem(marker)) {
    root.render(<Notice about="seeding" />);
    const {loadDemo} = await import('./demo/loadDemo');
    await loadDemo(services, query);
    localStorage.setItem(marker, 'true');
  }
}

async function start(): Promise<void> {
  await claimDatabase(() => root.render(<Notice about="otherTab" />));
  const services = await createBrowserServices();
  await loadDemoIfAsked(services);
  root.render(<App services={services} />);
  prepareForOffline().catch(console.warn);
}

document.documentElement.lang = system.preferredLocale();
document.addEventListener('contextmenu', suppressContextMenu);
suppressStrayClicks();
start().catch((error: Error) =>
  root.render(<Notice about="failed" detail={error.message} />),
);
