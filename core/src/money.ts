export const TAX_PERCENT = 5;

export interface Bill {
  subtotalPaise: number;
  deliveryFeePaise: number;
  taxPaise: number;
  totalPaise: number;
}

interface Priced {
  qty: number;
  unitPricePaise: number;
}

export function subtotalOf(lines: readonly Priced[]): number {
  return lines.reduce((sum, line) => sum + line.qty * line.unitPricePaise, 0);
}

export function billFor(lines: readonly Priced[], deliveryFeePaise: number): Bill {
  const subtotalPaise = subtotalOf(lines);
  // Multiplying first keeps an exact half exact, which `× 0.05` does not.
  const taxPaise = Math.round((subtotalPaise * TAX_PERCENT) / 100);
  return { subtotalPaise, deliveryFeePaise, taxPaise, totalPaise: subtotalPaise + deliveryFeePaise + taxPaise };
}

export function shortfallPaise(subtotalPaise: number, minOrderPaise: number): number {
  return Math.max(0, minOrderPaise - subtotalPaise);
}

/** "₹1,23,456" or "₹329.50". Written without Intl, whose output differs between phones. */
export function formatRupees(paise: number): string {
  const magnitude = Math.abs(paise);
  const rupees = String(Math.floor(magnitude / 100)).replace(/(\d)(?=(\d\d)*\d{3}$)/g, '$1,');
  const fraction = magnitude % 100 === 0 ? '' : `.${String(magnitude % 100).padStart(2, '0')}`;
  return `${paise < 0 ? '-' : ''}₹${rupees}${fraction}`;
}
