/** Windy's own player, since it gives out no frames. The sandbox keeps it from leading our page away. */
export function EmbeddedPlayer({ url, label }: { url: string; label: string }) {
  return (
    <iframe
      title={label}
      src={url}
      sandbox="allow-scripts allow-same-origin allow-popups"
      referrerPolicy="no-referrer"
      style={{ width: '100%', flex: 1, border: 0 }}
    />
  );
}
