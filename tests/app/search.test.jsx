import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getGridCoordinate } from '../../dev/sampleRegion/source/grid.js';
import { interceptFunction } from '../support/interceptFunction.js';
import { pressControl, renderApp, restartApp, setOnline, setPosition } from '../support/renderApp.jsx';

const KARWAN_TYRES = getGridCoordinate([1.3, -0.2]);
const BARAN_TYRES = getGridCoordinate([9.2, -8.3]);

async function findFirstTyreShop() {
  const rows = await screen.findAllByRole('button', { name: /Tyre/ });
  return rows[0];
}

function typeQuery(text) {
  fireEvent.changeText(screen.getByLabelText('Search an address or place'), text);
}

it('opens the sheet of a result that was typed with a mistake', async () => {
  await renderApp({ path: '/search' });

  typeQuery('  zerin STADIUN ');
  await pressControl(/Zerin Stadium/);

  expect(await screen.findByRole('heading', { name: 'Zerin Stadium' })).toBeOnTheScreen();
});

it('lists the result nearest to the user first when the map has never been opened', async () => {
  await renderApp({ path: '/search', position: BARAN_TYRES });

  typeQuery('tyre shop');

  expect(await findFirstTyreShop()).toHaveTextContent(/Baran Tyres/);
});

it('keeps the results and their distances on a position update', async () => {
  await renderApp({ path: '/search', position: BARAN_TYRES });
  typeQuery('tyre shop');
  await findFirstTyreShop();

  await setPosition(KARWAN_TYRES);

  expect(await findFirstTyreShop()).toHaveTextContent(/Baran Tyres.*\d m/);
});

it('lists a chosen result as recent after a restart', async () => {
  await renderApp({ path: '/search' });
  typeQuery('Zerin Stadium');
  await pressControl(/Zerin Stadium/);

  await restartApp({ path: '/search' });

  expect(await screen.findByRole('button', { name: /Zerin Stadium/ })).toBeOnTheScreen();
});

it('keeps the newer results when an earlier response arrives late', async () => {
  const resolversByQuery = {};
  const sendRequest = ({ query }) => new Promise((resolve) => (resolversByQuery[query] = resolve));
  const respondTo = (name) =>
    act(async () => resolversByQuery[name]([{ id: name, kind: 'street', name, lat: 0, lng: 0 }]));
  await renderApp({ path: '/search', prepareServices: interceptFunction('searchAddress', sendRequest) });
  for (const query of ['Earlier', 'Newer']) {
    typeQuery(query);
    await waitFor(() => expect(resolversByQuery).toHaveProperty(query));
  }

  await respondTo('Newer');
  await respondTo('Earlier');

  expect(screen.getByText(/Earlier|Newer/)).toHaveTextContent('Newer');
});

it('says when nothing matches', async () => {
  await renderApp({ path: '/search' });

  typeQuery('qqqqqqqq');

  expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
});

it('names the limit for a query that is too long', async () => {
  await renderApp({ path: '/search' });

  typeQuery('a'.repeat(121));

  expect(screen.getByRole('alert')).toHaveTextContent('Use at most 120 characters.');
});

it('says that there is no connection when offline', async () => {
  await renderApp({ path: '/search' });
  await setOnline(false);

  typeQuery('Bazaar');

  expect(await screen.findByText(/No connection/)).toBeOnTheScreen();
});
