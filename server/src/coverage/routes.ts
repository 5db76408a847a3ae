import { coverageQuerySchema, coverageSchema } from '@chicken-mutton/core/contract';
import { invalidInput } from '../api-error';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { findArea, findNearestArea } from './areas';
import { describeCoverage } from './coverage';

export function addCoverageRoutes(api: Api, context: Context): void {
  api.get(
    '/coverage',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Whether a PIN code or position is served',
        querystring: coverageQuerySchema,
        response: { 200: coverageSchema },
      },
    },
    async ({ query: { pincode, lat, lng } }) => {
      if (pincode) return describeCoverage(context, await findArea(context.db, pincode), pincode);
      if (lat === undefined || lng === undefined) throw invalidInput('pincode', 'Give a PIN code, or lat and lng.');
      return describeCoverage(context, await findNearestArea(context.db, { lat, lng }));
    },
  );
}
