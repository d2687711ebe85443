import { z } from 'zod';

export const PLACE_CATEGORIES = [
  'home',
  'work',
  'school',
  'cafe',
  'gym',
  'outdoors',
  'transit',
  'other',
] as const;
export type PlaceCategory = (typeof PLACE_CATEGORIES)[number];

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export interface Coordinates {
  lat: number;
  lng: number;
}

/** The category a user chose for the place around a point. Null fields are locked on this phone. */
export const namedPlaceSchema = z.object({
  id: z.uuid(),
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
  category: z.enum(PLACE_CATEGORIES).nullable(),
});
export type NamedPlace = z.infer<typeof namedPlaceSchema>;
