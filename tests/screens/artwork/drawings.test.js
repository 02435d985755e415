import { render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { AdventureScene } from '../../../components/illustrations/adventures/AdventureScene.js';
import { DecorArtwork } from '../../../components/illustrations/decor/DecorArtwork.js';
import { Room } from '../../../components/illustrations/room/Room.js';
import DECOR_ITEMS from '../../../content/decor.json' with { type: 'json' };
import LOCATIONS from '../../../content/locations.json' with { type: 'json' };
import { pressButton } from '../../support/app.js';
import { renderHome } from '../home/renderHome.js';

jest.unmock('react-native-svg');

const SHAPE_TYPES = ['RNSVGPath', 'RNSVGRect', 'RNSVGCircle', 'RNSVGEllipse'];

function countShapes() {
  return screen.root.findAll(({ type }) => SHAPE_TYPES.includes(type)).length;
}

test.each(DECOR_ITEMS)('decor item $id has a drawing', ({ id }) => {
  render(<DecorArtwork decorId={id} size={100} />);

  expect(countShapes()).toBeGreaterThan(0);
});

test.each(LOCATIONS)('location $id has a drawing', ({ id }) => {
  render(<AdventureScene locationId={id} width={350} height={200} />);

  expect(countShapes()).toBeGreaterThan(0);
});

test.each(['day', 'dusk', 'night'])('a room with empty slots renders at %s', (timeOfDay) => {
  render(<Room width={390} timeOfDay={timeOfDay} hasDarkWalls={false} decorIdsBySlot={{}} />);

  expect(countShapes()).toBeGreaterThan(0);
});

test('a change of the coin balance renders no mounted SVG path again', async () => {
  await renderHome();
  const mountedPaths = screen.UNSAFE_getAllByType(Path).map((element) => element.instance);
  const renderSpy = jest.spyOn(Path.prototype, 'render');

  await pressButton('Gift');

  expect(mountedPaths.filter((path) => renderSpy.mock.contexts.includes(path)).length).toBe(0);
});
