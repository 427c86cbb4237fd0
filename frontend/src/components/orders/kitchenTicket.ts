import { formatMoney, type Order } from '@food-delivery/domain';
import { dictionaries, type Language } from '@/locales';
import { islandTime } from '@/locales/islandTime';

/** An 80 mm roll prints 72 mm wide, in black alone. */
const STYLE = `
@page { margin: 0 }
body { width: 72mm; margin: 0; padding: 4mm; font: 11pt/1.3 sans-serif; color: #000; overflow-wrap: anywhere }
h1 { margin: 0; font-size: 28pt }
p { margin: 0 }
header { text-align: center }
section { margin-top: 2mm; padding-top: 2mm; border-top: 1px dashed }
.pair { display: flex; justify-content: space-between; gap: 3mm }
.line { margin: 1.5mm 0; font-size: 14pt; font-weight: bold; break-inside: avoid }
.options { margin-left: 5mm; padding-left: 2mm; border-left: 1mm solid; font-size: 12pt }
.box { margin-top: 2mm; padding: 2mm; border: 0.7mm solid; font-size: 13pt; font-weight: bold; white-space: pre-wrap }`;

class Markup {
  constructor(readonly source: string) {}
}
type Part = Markup | Markup[] | string | number | false | null;

function render(part: Part): string {
  if (part instanceof Markup) return part.source;
  if (Array.isArray(part)) return part.map(render).join('');
  return String(part || '').replace(
    /[&<>"']/g,
    (mark) => `&#${mark.charCodeAt(0)};`,
  );
}

/** Escapes every value that is not itself markup, so a customer's words stay words. */
function markup(strings: TemplateStringsArray, ...parts: Part[]): Markup {
  return new Markup(
    strings.map((text, index) => text + render(parts[index] ?? null)).join(''),
  );
}

export function kitchenTicket(order: Order, language: Language): string {
  const { orders: text } = dictionaries[language];
  const time = islandTime(language);
  const pair = (label: string, value: string) =>
    markup`<p class="pair"><span>${label}</span><b>${value}</b></p>`;
  const calledOff = order.status === 'cancelled' || order.status === 'rejected';

  return markup`<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width">
<title>${text.title(order.number)}</title>
<style>${new Markup(STYLE)}</style>
</head>
<body>
<header>
<p>${order.store_name}</p>
<h1>#${order.number}</h1>
<p class="line">${order.customer_first_name}</p>
${calledOff && markup`<p class="box">${text.status[order.status]}</p>`}
</header>
<section>
${pair(text.detail.placed, time.dateTime(order.placed_at))}
${order.due_at && pair(text.detail.promised, time.time(order.due_at))}
</section>
${order.note && markup`<p class="box">${text.note}: ${order.note}</p>`}
<section>
${order.lines.map(
  ({ qty, name_snapshot, options }) =>
    markup`<div class="line">${qty} × ${name_snapshot}${options && markup`<p class="options">${options}</p>`}</div>`,
)}
</section>
<section>${pair(text.detail.total, formatMoney(order.total))}</section>
</body>
</html>`.source;
}
