export function StockSheet(_props: {itemId: string; onClose(): void}): null {
  return null;
}
