import { LIMITS } from '@skykept/core';
import type { Express } from 'express';
import { z } from 'zod';
import type { Guards } from '../access/guards';
import type { Context } from '../context';
import { validate } from '../http/validation';

const geocodeQuery = z.object({
  q: z
    .string(`must be text of 1 to ${LIMITS.placeQuery} characters`)
    .trim()
    .min(1)
    .max(LIMITS.placeQuery),
  mode: z.enum(['search', 'event'], 'must be search or event').default('search'),
});

export function addGeocodeRoutes(app: Express, { gazetteer }: Context, guards: Guards): void {
  app.get('/geocode', ...guards.anyDevice, (request, response) => {
    const { q, mode } = validate(geocodeQuery, request.query);
    const places = mode === 'event' ? [gazetteer.resolveEventText(q)] : gazetteer.search(q);
    response.json(places.filter((place) => place !== null));
  });
}
