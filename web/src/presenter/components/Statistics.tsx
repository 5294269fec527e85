export function Statistics({ items }: { items: { label: string; value: string }[] }) {
  return (
    <dl class="statistics">
      {items.map(({ label, value }) => (
        <div key={label}>
          <dt class="caption">{label}</dt>
          <dd>{value}</dd>
        </div>
      ))}
    </dl>
  );
}
