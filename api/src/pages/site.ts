/** Who publishes a page or a message, and where. */
export type Site = { name: string; publicUrl: string };
