import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../testing/test-server';
import { loadSampleData } from './sample-data';

test('the demo has its three kitchens, and loading it again changes nothing', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  await loadSampleData(server.running.context, { photos: false });
  await loadSampleData(server.running.context, { photos: false });

  const pune = (await server.as().get('/coverage?pincode=411030')).body;
  const outside = (await server.as().get('/coverage?pincode=302001')).body;
  const { dishes } = (await server.as().get(`/kitchens/${pune.kitchenId}/menu`)).body;

  expect(pune).toMatchObject({ served: true, minOrderPaise: 25000, deliveryFeePaise: 3000 });
  expect(outside).toMatchObject({ served: false, browseKitchenId: pune.kitchenId });
  expect(outside.cities).toEqual(['Hyderabad', 'Lucknow', 'Pune']);
  expect(dishes.find(({ name }) => name === 'Chicken Seekh Kebab').portions).toContainEqual(
    expect.objectContaining({ name: 'full', pricePaise: 20000 }),
  );
});
