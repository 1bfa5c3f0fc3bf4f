import { screen } from 'expo-router/testing-library';

import { writeCachedData } from '@/core/sources/sourceCache';
import { MINUTE_MS, SECOND_MS } from '@/core/time';
import { WARNING_MESSAGE_SOURCE, WARNINGS_SOURCE } from '@/core/warnings/sources';
import { EMPTY_WARNINGS, FIXED_WARNINGS, TORNADO_MESSAGE, TORNADO_OUTLINE } from '@/dev/fakes/records/warnings';
import { createFakeServices } from '@/dev/fakes/services';
import { dragMap, getSourceFeatures, listNativeProps } from '@/tests/support/nativeMap';
import { pressSourceFeature } from '@/tests/support/pressSourceFeature';
import { advanceTime, pressControl, renderApp } from '@/tests/support/renderApp';

const ENDING_SOON = { ...EMPTY_WARNINGS, warnings: [{ ...TORNADO_OUTLINE, endsAt: '2026-07-28T11:02:20Z' }] };

function renderWarnings(data = FIXED_WARNINGS, enabled = {}) {
  const services = createFakeServices();
  services.sourceLoader.setData(WARNINGS_SOURCE, data);
  services.sourceLoader.setData(WARNING_MESSAGE_SOURCE, TORNADO_MESSAGE);
  return renderApp({ services, layerPrefs: { enabled: { radar: false, ...enabled } } });
}

async function renderCachedWarnings() {
  const services = createFakeServices();
  services.sourceLoader.setFailure(WARNINGS_SOURCE);
  await writeCachedData(services.files, WARNINGS_SOURCE, undefined, FIXED_WARNINGS);
  return renderApp({ services, layerPrefs: { enabled: { radar: false } } });
}

function listDrawnTitles() {
  return getSourceFeatures('warnings').map(({ properties }) => properties?.title);
}

describe('on the map', () => {
  it('draws warnings by default, the most urgent last', async () => {
    await renderWarnings();
    expect(listDrawnTitles()).toEqual([
      'Heat Advisory',
      'Flood Watch',
      'Severe Thunderstorm Warning',
      'Tornado Warning',
    ]);
  });

  it('makes no request while the layer is off', async () => {
    const { sourceLoader } = await renderWarnings(FIXED_WARNINGS, { warnings: false });
    expect(sourceLoader.countRequests(WARNINGS_SOURCE)).toBe(0);
  });

  it('hides a warning that expires between requests', async () => {
    await renderWarnings(ENDING_SOON);
    expect(listDrawnTitles()).toEqual(['Tornado Warning']);
    await advanceTime(MINUTE_MS / 2);
    expect(listDrawnTitles()).toEqual([]);
  });

  it('does not render its source again while no warning changes', async () => {
    const getSourceProps = () => listNativeProps('MLRNGeoJSONSource').find(({ id }) => id === 'warnings');
    await renderWarnings();
    const initialProps = getSourceProps();
    await advanceTime(MINUTE_MS + 1000);
    expect(initialProps && getSourceProps() === initialProps).toBe(true);
  });

  it('shows the copy on disk with its age when the server is unreachable', async () => {
    await renderCachedWarnings();
    expect(listDrawnTitles()).toHaveLength(4);
    expect(screen.getByText('Warnings from 1 min ago')).toBeOnTheScreen();
  });

  it('keeps the age of the copy on disk while a retry hangs', async () => {
    const { sourceLoader } = await renderCachedWarnings();
    sourceLoader.setDelay(WARNINGS_SOURCE, MINUTE_MS);
    await advanceTime(35 * SECOND_MS);
    expect(screen.getByText('Warnings from 1 min ago')).toBeOnTheScreen();
  });

  it('says when many warnings could not be drawn', async () => {
    await renderWarnings({ ...EMPTY_WARNINGS, incompleteCount: 200 });
    expect(screen.getByText('Some warnings are missing')).toBeOnTheScreen();
  });

  it('notes its coverage outside the US', async () => {
    await renderWarnings();
    await dragMap({ center: { lat: 43.65, lon: -79.38 }, zoom: 7 });
    expect(screen.getByText('Warnings cover the US only')).toBeOnTheScreen();
  });

  it('counts only the warnings in view in the Layers sheet', async () => {
    await renderWarnings();
    await dragMap({ center: { lat: 39.8, lon: -96 }, zoom: 10 });
    await pressControl('button', 'Layers');
    expect(screen.getByText('1 in view · 1 min ago')).toBeOnTheScreen();
  });
});

describe('in the sheet', () => {
  it('offers a retry when the official text fails to load', async () => {
    const { sourceLoader } = await renderWarnings();
    sourceLoader.setFailure(WARNING_MESSAGE_SOURCE);
    await pressSourceFeature('warnings', 'Tornado Warning');

    sourceLoader.setData(WARNING_MESSAGE_SOURCE, TORNADO_MESSAGE);
    await pressControl('button', /Couldn’t load the official text/);

    expect(screen.getByText('A tornado was located near Allen.')).toBeOnTheScreen();
  });

  it('follows an update of the open warning', async () => {
    const { sourceLoader } = await renderWarnings();
    await pressSourceFeature('warnings', 'Tornado Warning');

    const update = { ...TORNADO_OUTLINE, messageId: 'update', endsAt: '2026-07-28T12:15:00Z' };
    sourceLoader.setData(WARNINGS_SOURCE, { ...EMPTY_WARNINGS, warnings: [update] });
    await advanceTime(MINUTE_MS);

    expect(screen.getByText(/In effect until 7:15/)).toBeOnTheScreen();
  });

  it('says when the open warning has ended', async () => {
    await renderWarnings(ENDING_SOON);
    await pressSourceFeature('warnings', 'Tornado Warning');
    await advanceTime(MINUTE_MS / 2);
    expect(screen.getByText(/This alert has ended/)).toBeOnTheScreen();
  });
});
