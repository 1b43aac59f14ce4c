/** A desk's route gives it an address, for Back and a reload. `GatedRoutes` draws the counter. */
export function DeskRoute(): null {
  return null;
}
