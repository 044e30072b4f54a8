/** How often the player reports its position, which limits how exactly an ayah can end. */
export const STATUS_INTERVAL_MS = 100;
