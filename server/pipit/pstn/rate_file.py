"""Parses a carrier's rates from CSV, as spreadsheets save it."""

import csv
import io
import math
import unicodedata
from dataclasses import dataclass
from decimal import Decimal

import charset_normalizer
import phonenumbers
import regex

from pipit.pstn.models import Rate

DELIMITERS = ",;\t|"
ENCODINGS = ["utf_8", "utf_16", "utf_16_le", "utf_16_be", "utf_32", "cp1252", "latin_1"]
# For each column, a heading that matches an earlier pattern is preferred.
PREFIX_HEADINGS = [r"\bprefix(es)?\b", r"\bdial(l?ing)? ?codes?\b", r"^codes?$"]
RATE_HEADINGS = [
    r"^(rate|price|cost)( ?(per ?)?min(ute)?)?( [a-z]{3})?( (per )?min(ute)?)?$",
    r"\b(rate|price|cost)\b",
]
RATE_HEADING_WORDS = {"rate", "price", "cost", "per", "min", "minute", "in", "new"}
CURRENCY_HEADINGS = [r"^currency\b"]
CURRENCY_SYMBOLS = {"USD": "$", "EUR": "€", "GBP": "£", "INR": "₹", "JPY": "¥"}
MINOR_UNITS_PER_MAJOR = 100
MAX_RATE_MINOR = 100_000_000


class RateFileError(Exception):
    """The message has one line for each fault, with its row."""


@dataclass(frozen=True)
class Table:
    headings: list[str]
    prefix_index: int
    rate_index: int
    currency_index: int | None
    # Keyed by the row number that a spreadsheet shows.
    rows: dict[int, list[str]]


def parse_rate_file(content: bytes, currency: str, should_round_up: bool = False) -> list[Rate]:
    """Return the rates in `content`, which gives prices per minute in major units."""
    decoded = charset_normalizer.from_bytes(content, cp_isolation=ENCODINGS, threshold=1).best()
    if decoded is None:
        raise RateFileError("The file is not text; save it as CSV")
    table = read_table(str(decoded))
    validate_rate_heading(table.headings[table.rate_index], currency)
    rates: dict[str, Rate] = {}
    faults = []
    for row_number, cells in table.rows.items():
        try:
            rate = parse_row(table, cells, currency, should_round_up)
            if rates.setdefault(rate.prefix, rate).per_minute_minor != rate.per_minute_minor:
                raise ValueError(f"prefix {rate.prefix} has another rate in an earlier row")
        except ValueError as error:
            faults.append(f"Row {row_number}: {error}")
    if faults or not rates:
        raise RateFileError("\n".join(faults) or "The file has no rates below its header row")
    return list(rates.values())


def read_table(text: str) -> Table:
    """Find the delimiter and the header row, and return the rows with content below it."""
    for delimiter in DELIMITERS:
        reader = csv.reader(
            io.StringIO(text, newline=None), delimiter=delimiter, skipinitialspace=True
        )
        try:
            rows = [[clean_cell(cell) for cell in cells] for cells in reader]
        except csv.Error as error:
            raise RateFileError(f"Row {reader.line_num}: {error}") from None
        for header_number, headings in enumerate(rows, 1):
            prefix_indexes = find_columns(headings, PREFIX_HEADINGS)
            rate_indexes = find_columns(headings, RATE_HEADINGS)
            if not prefix_indexes or not rate_indexes or prefix_indexes == rate_indexes:
                continue
            if len(prefix_indexes + rate_indexes) > 2:
                names = ", ".join(repr(headings[index]) for index in prefix_indexes + rate_indexes)
                raise RateFileError(
                    f"Row {header_number}: keep one prefix column and one rate column of {names}"
                )
            data_rows = {
                row_number: cells
                for row_number, cells in enumerate(rows[header_number:], header_number + 1)
                if any(cells) and cells != headings
            }
            currency_index = next(iter(find_columns(headings, CURRENCY_HEADINGS)), None)
            return Table(headings, prefix_indexes[0], rate_indexes[0], currency_index, data_rows)
    raise RateFileError("The file is not CSV with a header row that names 'prefix' and 'rate'")


def clean_cell(cell: str) -> str:
    """Remove invisible characters, and the marks that make a spreadsheet keep a number as text."""
    normalized = unicodedata.normalize("NFKC", cell)
    visible = "".join(filter(str.isprintable, " ".join(normalized.split())))
    return visible.removeprefix("=").strip("'\" ")


def find_columns(headings: list[str], patterns: list[str]) -> list[int]:
    names = [" ".join(regex.findall(r"[a-z]+", heading.lower())) for heading in headings]
    for pattern in patterns:
        if indexes := [index for index, name in enumerate(names) if regex.search(pattern, name)]:
            return indexes
    return []


def validate_rate_heading(heading: str, currency: str) -> None:
    """Refuse a heading with a word that may name another currency or unit."""
    known_words = RATE_HEADING_WORDS | {currency.lower(), CURRENCY_SYMBOLS.get(currency)}
    if not known_words.issuperset(regex.findall(r"\p{L}+|\p{Sc}", heading.lower())):
        raise RateFileError(
            f"Column {heading!r} may not be prices per minute in CREDIT_CURRENCY ({currency}); "
            "if it is, rename it to 'rate'"
        )


def parse_row(table: Table, cells: list[str], currency: str, should_round_up: bool) -> Rate:
    values = dict(enumerate(cells))
    last_heading_index = max(index for index, heading in enumerate(table.headings) if heading)
    if any(cells[last_heading_index + 1 :]):
        raise ValueError("there are more cells than headings; quote values that contain a comma")
    if any(regex.fullmatch(r"(grand |sub)?totals?:?|sum|average", cell.lower()) for cell in cells):
        raise ValueError("this is a total, not a rate; delete the row")
    if table.currency_index is not None:
        row_currency = values.get(table.currency_index) or currency
        if row_currency.upper() not in (currency, CURRENCY_SYMBOLS.get(currency)):
            raise ValueError(f"currency {row_currency!r} is not CREDIT_CURRENCY ({currency})")
    return Rate(
        prefix=parse_prefix(values.get(table.prefix_index, "")),
        per_minute_minor=parse_price(values.get(table.rate_index, ""), currency, should_round_up),
        currency=currency,
    )


def parse_prefix(cell: str) -> str:
    if regex.fullmatch(r"[0-9.,]+E\+?[0-9]+", cell, regex.IGNORECASE):
        raise ValueError(f"prefix {cell!r} may have lost digits; format the column as text")
    if regex.search(r", |[0-9]{4},|,[0-9]{4}|[0-9]{3} ?- ?[0-9]{4}", cell):
        raise ValueError(f"prefix {cell!r} may be a list or a range; write one prefix in each row")
    without_decimals = regex.sub(r"[.,]00?$", "", cell)
    digits = regex.sub(r"[\s().,'-]", "", without_decimals).removeprefix("+").removeprefix("00")
    if not regex.fullmatch(r"[1-9][0-9]{0,14}", digits):
        raise ValueError(f"prefix {cell!r} must be 1 to 15 digits, starting with a country code")
    if not any(
        int(digits[:length]) in phonenumbers.COUNTRY_CODE_TO_REGION_CODE for length in (1, 2, 3)
    ):
        raise ValueError(f"prefix {cell!r} does not start with a complete country code")
    return digits


def parse_price(cell: str, currency: str, should_round_up: bool) -> int:
    """Convert a price in major units, with a decimal point or comma, to minor units."""
    number = cell.upper().replace(currency, "").strip(f" {CURRENCY_SYMBOLS.get(currency, '')}")
    if not regex.fullmatch(r"[0-9]*[.,]?[0-9]+(E[+-]?[0-9]{1,2})?", number):
        raise ValueError(f"rate {cell!r} is not a price in {currency}, such as 0.02")
    if regex.fullmatch(r"[1-9][0-9]{0,2}[.,][0-9]{3}", number):
        raise ValueError(f"rate {cell!r} may have a thousands separator; use 2 or 4 decimals")
    price_minor = Decimal(number.replace(",", ".")) * MINOR_UNITS_PER_MAJOR
    if not 0 < price_minor <= MAX_RATE_MINOR:
        max_price = MAX_RATE_MINOR // MINOR_UNITS_PER_MAJOR
        raise ValueError(f"rate {cell!r} must be above 0 and at most {max_price}")
    if price_minor % 1 and not should_round_up:
        raise ValueError(
            f"rate {cell!r} is finer than 0.01 {currency}; change it or use --round-up"
        )
    return math.ceil(price_minor)
