create table "company" (
  "companyId" text not null,
  "version" integer not null,
  "changedAt" integer not null,
  "id" text not null,
  "name" text not null,
  "address" text not null,
  "phone" text not null,
  "email" text not null,
  "taxNumber" text not null,
  "country" text not null,
  "currency" text not null,
  "timeZone" text not null,
  "historyFrom" text not null,
  "deliverLater" integer not null,
  "fieldAdjustments" integer not null,
  "creditPolicy" text not null,
  "trackStock" integer not null,
  "pricesIncludeTax" integer not null,
  "taxRounding" text not null,
  "furtherTaxPercent" real not null,
  "stampVisits" integer not null,
  primary key ("companyId", "id")
) strict;
create table "logos" (
  "companyId" text not null,
  "version" integer not null,
  "changedAt" integer not null,
  "id" text not null,
  "dataUrl" text not null,
  primary key ("companyId", "id")
) strict;
create table "users" (
  "companyId" text not null,
  "version" integer not null,
  "changedAt" integer not null,
  "id" text not null,
  "name" text not null,
  "email" text not null,
  "role" text not null,
  "locale" text not null,
  "active" integer not null,
  primary key ("companyId", "id")
) strict;
create table "routes" (
  "companyId" text not null,
  "version" integer not null,
  "changedAt" integer not null,
  "id" text not null,
  "name" text not null,
  "userIds" text not null,
  "beatDays" text not null,
  primary key ("companyId", "id")
) strict;
create table "categories" (
  "companyId" text not null,
  "version" integer not null,
  "changedAt" integer not null,
  "id" text not null,
  "name" text not null,
  primary key ("companyId", "id")
) strict;
create table "brands" (
  "companyId" text not null,
  "version" integer not null,
  "changedAt" integer not null,
  "id" text not null,
  "name" text not null,
  primary key ("companyId", "id")
) strict;
create table "units" (
  "companyId" text not null,
  "version" integer not null,
  "changedAt" integer not null,
  "id" text not null,
  "name" text not null,
  "symbol" text not null,
  primary key ("companyId", "id")
) strict;
create table "taxRates" (
  "companyId" text not null,
  "version" integer not null,
  "changedAt" integer not null,
  "id" text not null,
  "name" text not null,
  "percent" real not null,
  "changes" text not null,
  primary key ("companyId", "id")
) strict;
create table "priceGroups" (
  "companyId" text not null,
  "version" integer not null,
  "changedAt" integer not null,
  "id" text not null,
  "name" text not null,
  primary key ("companyId", "id")
) strict;
create table "products" (
  "companyId" text not null,
  "version" integer not null,
  "changedAt" integer not null,
  "id" text not null,
  "name" text not null,
  "sku" text not null,
  "barcode" text not null,
  "categoryId" text,
  "brandId" text,
  "unitId" text,
  "taxRateId" text,
  "priceMinor" integer not null,
  "retailMinor" integer,
  "groupPrices" text not null,
  "packs" text not null,
  "active" integer not null,
  "search" text not null,
  primary key ("companyId", "id")
) strict;
create table "schemes" (
  "companyId" text not null,
  "version" integer not null,
  "changedAt" integer not null,
  "id" text not null,
  "name" text not null,
  "offer" text not null,
  "fromDay" text,
  "toDay" text,
  "priceGroupIds" text not null,
  "active" integer not null,
  primary key ("companyId", "id")
) strict;
create table "stockLevels" (
  "companyId" text not null,
  "version" integer not null,
  "changedAt" integer not null,
  "id" text not null,
  "qtyMilli" integer not null,
  primary key ("companyId", "id")
) strict;
create table "customers" (
  "companyId" text not null,
  "version" integer not null,
  "changedAt" integer not null,
  "id" text not null,
  "name" text not null,
  "code" text not null,
  "phone" text not null,
  "area" text not null,
  "routeId" text,
  "position" integer not null,
  "priceGroupId" text,
  "creditLimitMinor" integer,
  "creditDays" integer,
  "taxRegistered" integer not null,
  "taxNumber" text not null,
  "createdOffline" integer not null,
  "active" integer not null,
  "search" text not null,
  primary key ("companyId", "id")
) strict;
create table "broughtForward" (
  "companyId" text not null,
  "version" integer not null,
  "changedAt" integer not null,
  "id" text not null,
  "balanceMinor" integer not null,
  "openItems" text not null,
  primary key ("companyId", "id")
) strict;
create table "visits" (
  "companyId" text not null,
  "version" integer not null,
  "changedAt" integer not null,
  "id" text not null,
  "customerId" text not null,
  "userId" text not null,
  "day" text not null,
  "at" integer not null,
  "status" text not null,
  "reason" text not null,
  "place" text,
  primary key ("companyId", "id")
) strict;
create table "orders" (
  "companyId" text not null,
  "version" integer not null,
  "changedAt" integer not null,
  "id" text not null,
  "customerId" text not null,
  "userId" text not null,
  "day" text not null,
  "at" integer not null,
  "state" text not null,
  "stateReason" text not null,
  "number" text not null,
  "subtotalMinor" integer not null,
  "discountMinor" integer not null,
  "taxMinor" integer not null,
  "furtherTaxMinor" integer not null,
  "totalMinor" integer not null,
  "note" text not null,
  "terms" text not null,
  "lines" text not null,
  primary key ("companyId", "id")
) strict;
create table "invoices" (
  "companyId" text not null,
  "version" integer not null,
  "changedAt" integer not null,
  "id" text not null,
  "customerId" text not null,
  "userId" text not null,
  "day" text not null,
  "at" integer not null,
  "kind" text not null,
  "orderId" text not null,
  "ofInvoiceId" text,
  "dueDay" text,
  "number" text not null,
  "subtotalMinor" integer not null,
  "discountMinor" integer not null,
  "taxMinor" integer not null,
  "furtherTaxMinor" integer not null,
  "totalMinor" integer not null,
  "note" text not null,
  "terms" text not null,
  "lines" text not null,
  primary key ("companyId", "id")
) strict;
create table "ledger" (
  "companyId" text not null,
  "version" integer not null,
  "changedAt" integer not null,
  "id" text not null,
  "customerId" text not null,
  "userId" text not null,
  "day" text not null,
  "at" integer not null,
  "type" text not null,
  "amountMinor" integer not null,
  "method" text,
  "number" text not null,
  "orderId" text,
  "invoiceId" text,
  "dueDay" text,
  "reverses" text,
  "note" text not null,
  primary key ("companyId", "id")
) strict;
create table "cheques" (
  "companyId" text not null,
  "version" integer not null,
  "changedAt" integer not null,
  "id" text not null,
  "customerId" text not null,
  "userId" text not null,
  "day" text not null,
  "at" integer not null,
  "number" text not null,
  "bank" text not null,
  "dueDay" text not null,
  "amountMinor" integer not null,
  "state" text not null,
  "settledDay" text,
  primary key ("companyId", "id")
) strict;
create table "cashEntries" (
  "companyId" text not null,
  "version" integer not null,
  "changedAt" integer not null,
  "id" text not null,
  "userId" text not null,
  "day" text not null,
  "at" integer not null,
  "cashDayId" text not null,
  "amountMinor" integer not null,
  "customerId" text not null,
  primary key ("companyId", "id")
) strict;
create table "expenses" (
  "companyId" text not null,
  "version" integer not null,
  "changedAt" integer not null,
  "id" text not null,
  "userId" text not null,
  "day" text not null,
  "at" integer not null,
  "cashDayId" text not null,
  "amountMinor" integer not null,
  "category" text not null,
  "note" text not null,
  primary key ("companyId", "id")
) strict;
create table "cashDays" (
  "companyId" text not null,
  "version" integer not null,
  "changedAt" integer not null,
  "id" text not null,
  "userId" text not null,
  "day" text not null,
  "openingMinor" integer not null,
  "collectedMinor" integer,
  "expensesMinor" integer,
  "countedMinor" integer,
  "differenceMinor" integer,
  "handedInMinor" integer,
  "closedAt" integer,
  "receivedMinor" integer,
  "acceptedBy" text,
  "acceptedAt" integer,
  primary key ("companyId", "id")
) strict;
create table "dayTotals" (
  "companyId" text not null,
  "version" integer not null,
  "changedAt" integer not null,
  "id" text not null,
  "totals" text not null,
  primary key ("companyId", "id")
) strict;
create table "stockMoves" (
  "companyId" text not null,
  "version" integer not null,
  "changedAt" integer not null,
  "id" text not null,
  "productId" text not null,
  "userId" text not null,
  "day" text not null,
  "at" integer not null,
  "kind" text not null,
  "changeMilli" integer not null,
  "reference" text not null,
  primary key ("companyId", "id")
) strict;
create table "formerRecords" (
  "companyId" text not null,
  "version" integer not null,
  "changedAt" integer not null,
  "id" text not null,
  "subject" text not null,
  "record" text not null,
  primary key ("companyId", "id")
) strict;
create table "heads" (
  "companyId" text not null,
  "version" integer not null,
  "token" text not null,
  "changes" text not null,
  "numbers" text not null,
  "commandCount" integer not null,
  "heldCount" integer not null,
  "totalsVersion" integer not null,
  primary key ("companyId")
) strict;
create table "versions" (
  "companyId" text not null,
  "version" integer not null,
  "token" text not null,
  "at" integer not null,
  primary key ("companyId", "version")
) strict;
create table "verdicts" (
  "companyId" text not null,
  "id" text not null,
  "version" integer not null,
  "sequence" integer not null,
  "userId" text not null,
  "customerId" text,
  "origin" text not null,
  "kind" text not null,
  "receivedAt" integer not null,
  "hash" text not null,
  "status" text not null,
  "verdict" text not null,
  "waitsFor" text,
  "prior" text,
  "review" text,
  "reviewedAt" integer,
  "reviewedBy" text,
  "reviewAction" text,
  "reviewNote" text,
  "command" text not null,
  primary key ("companyId", "id")
) strict;
create table "tombstones" (
  "companyId" text not null,
  "tableName" text not null,
  "id" text not null,
  "version" integer not null,
  primary key ("companyId", "tableName", "id")
) strict;
create table "shopMoves" (
  "companyId" text not null,
  "routeId" text not null,
  "id" text not null,
  "version" integer not null,
  primary key ("companyId", "routeId", "id")
) strict;
create table "prefixes" (
  "companyId" text not null,
  "prefix" text not null,
  "userId" text not null,
  "issuedAt" integer not null,
  primary key ("companyId", "prefix")
) strict;
create table "phones" (
  "companyId" text not null,
  "id" text not null,
  "userId" text not null,
  "prefix" text not null,
  "lastContactAt" integer not null,
  "backlog" integer not null,
  primary key ("companyId", "id")
) strict;
create table "directory" (
  "email" text not null,
  "companyId" text not null,
  "userId" text not null,
  primary key ("email")
) strict;
create index "company_version_id" on "company" ("companyId", "version", "id");
create index "logos_version_id" on "logos" ("companyId", "version", "id");
create index "users_version_id" on "users" ("companyId", "version", "id");
create index "routes_version_id" on "routes" ("companyId", "version", "id");
create index "categories_version_id" on "categories" ("companyId", "version", "id");
create index "brands_version_id" on "brands" ("companyId", "version", "id");
create index "units_version_id" on "units" ("companyId", "version", "id");
create index "taxRates_version_id" on "taxRates" ("companyId", "version", "id");
create index "priceGroups_version_id" on "priceGroups" ("companyId", "version", "id");
create index "products_version_id" on "products" ("companyId", "version", "id");
create index "schemes_version_id" on "schemes" ("companyId", "version", "id");
create index "stockLevels_version_id" on "stockLevels" ("companyId", "version", "id");
create index "customers_version_id" on "customers" ("companyId", "version", "id");
create index "broughtForward_version_id" on "broughtForward" ("companyId", "version", "id");
create index "visits_version_id" on "visits" ("companyId", "version", "id");
create index "orders_version_id" on "orders" ("companyId", "version", "id");
create index "invoices_version_id" on "invoices" ("companyId", "version", "id");
create index "ledger_version_id" on "ledger" ("companyId", "version", "id");
create index "cheques_version_id" on "cheques" ("companyId", "version", "id");
create index "cashEntries_version_id" on "cashEntries" ("companyId", "version", "id");
create index "expenses_version_id" on "expenses" ("companyId", "version", "id");
create index "cashDays_version_id" on "cashDays" ("companyId", "version", "id");
create index "dayTotals_version_id" on "dayTotals" ("companyId", "version", "id");
create index "verdicts_version_id" on "verdicts" ("companyId", "version", "id");
create index "visits_customerId_day" on "visits" ("companyId", "customerId", "day");
create index "visits_day_userId" on "visits" ("companyId", "day", "userId");
create index "orders_customerId_day" on "orders" ("companyId", "customerId", "day");
create index "orders_day_userId" on "orders" ("companyId", "day", "userId");
create index "invoices_customerId_day" on "invoices" ("companyId", "customerId", "day");
create index "invoices_day_userId" on "invoices" ("companyId", "day", "userId");
create index "ledger_customerId_day" on "ledger" ("companyId", "customerId", "day");
create index "ledger_day_userId" on "ledger" ("companyId", "day", "userId");
create index "cheques_customerId_day" on "cheques" ("companyId", "customerId", "day");
create index "cheques_day_userId" on "cheques" ("companyId", "day", "userId");
create index "cashEntries_day_userId" on "cashEntries" ("companyId", "day", "userId");
create index "expenses_day_userId" on "expenses" ("companyId", "day", "userId");
create index "cashDays_day_userId" on "cashDays" ("companyId", "day", "userId");
create index "stockMoves_productId_day" on "stockMoves" ("companyId", "productId", "day");
create index "orders_open" on "orders" ("companyId", "customerId", "day", "id") where "state" = 'open';
create index "cheques_held" on "cheques" ("companyId", "customerId", "day", "id") where "state" = 'held';
create index "verdicts_held" on "verdicts" ("companyId", "sequence") where "status" = 'held';
create index "verdicts_review" on "verdicts" ("companyId", "sequence") where "review" is not null;
create index "orders_state_day" on "orders" ("companyId", "state", "day") where "state" <> 'billed';
create index "invoices_kind_day" on "invoices" ("companyId", "kind", "day") where "kind" <> 'invoice';
create index "ledger_type_day" on "ledger" ("companyId", "type", "day") where "type" <> 'sale';
create index "ledger_day_method" on "ledger" ("companyId", "day", "method") where "method" is not null;
create index "visits_status_day" on "visits" ("companyId", "status", "day") where "status" <> 'visited';
create index "stockMoves_kind_day" on "stockMoves" ("companyId", "kind", "day") where "kind" <> 'sale';
create index "stockMoves_day" on "stockMoves" ("companyId", "day");
create index "verdicts_receivedAt_userId_kind_customerId" on "verdicts" ("companyId", "receivedAt", "userId", "kind", "customerId");
create index "products_sku" on "products" ("companyId", lower("sku"));
create index "customers_code" on "customers" ("companyId", lower("code"));
create index "customers_routeId_id" on "customers" ("companyId", "routeId", "id");
create index "orders_number" on "orders" ("companyId", "number");
create index "invoices_number" on "invoices" ("companyId", "number");
create index "ledger_number" on "ledger" ("companyId", "number");
create index "invoices_ofInvoiceId" on "invoices" ("companyId", "ofInvoiceId") where "ofInvoiceId" is not null;
create index "cashEntries_cashDayId" on "cashEntries" ("companyId", "cashDayId");
create index "expenses_cashDayId" on "expenses" ("companyId", "cashDayId");
create index "formerRecords_subject" on "formerRecords" ("companyId", "subject");
