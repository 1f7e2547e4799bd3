import pytest

from pipit.pstn.import_rates import main
from pipit.pstn.rate_file import RateFileError, parse_rate_file


def parse_rates(content, **options):
    rates = parse_rate_file(content, "USD", **options)
    return {rate.prefix: rate.per_minute_minor for rate in rates}


@pytest.mark.parametrize(
    "content",
    [
        b"prefix,rate\n44,0.02\n1876,0.29\n",
        "Prefix;Rate (USD)\r\n+44;0,02\r\n+1 876;0,29\r\n;\r\n".encode("utf-8-sig"),
        "Dial code\tPrice per minute\n0044\t$0.0200\n1-876\t$0.2900".encode("utf-16"),
        "Tarifs d’été\n\nName,Code,Cost\nCôte,44.0,2E-02\nB,1876.0,.29\n".encode("cp1252"),
        b'Rate,Currency,Prefix,\n0.02,usd,="44",\n 0.29 ,USD,"1,876",\n0.02,USD,44,\n',
    ],
)
def test_spreadsheet_file_gives_the_same_rates_as_a_clean_one(content):
    assert parse_rates(content) == {"44": 2, "1876": 29}


@pytest.mark.parametrize(
    ("row", "expected_cause"),
    [
        ("33,0.0125", "finer than 0.01 USD"),
        ("33,0", "must be above 0"),
        ("33,-0.02", "not a price"),
        ("33,€0.02", "not a price in USD"),
        ("33,", "not a price"),
        ("33,1,25", "more cells than headings"),
        ('33,"1,200"', "thousands separator"),
        ("4.47624E+11,0.02", "may have lost digits"),
        ('"3361, 3362",0.02', "one prefix"),
        ("3361-3369,0.02", "one prefix"),
        ("020,0.02", "country code"),
        ("4,0.02", "country code"),
        ("44,0.03", "another rate in an earlier row"),
    ],
)
def test_fault_names_its_row_and_cause(row, expected_cause):
    with pytest.raises(RateFileError, match=f"^Row 3: .*{expected_cause}"):
        parse_rates(f"prefix,rate\n44,0.02\n{row}\n".encode())


@pytest.mark.parametrize(
    ("content", "expected_cause"),
    [
        (b"", "header row"),
        (b"44,0.02\n", "header row"),
        (b"prefix,rate\n", "no rates"),
        (b"name,prefix,rate\nUK,44,0.02\nTotal,44,0.02\n", "Row 3: this is a total"),
        (b"prefix,peak rate,off-peak rate\n44,0.02,0.01\n", "one rate column"),
        (b"prefix,rate (EUR)\n44,0.02\n", "CREDIT_CURRENCY"),
        (b"prefix,rate CHF\n44,0.02\n", "CREDIT_CURRENCY"),
        (b"prefix,rate (cents)\n44,2\n", "CREDIT_CURRENCY"),
        (b"prefix,price per second\n44,0.01\n", "per minute"),
    ],
)
def test_unusable_file_names_its_cause(content, expected_cause):
    with pytest.raises(RateFileError, match=expected_cause):
        parse_rates(content)


def test_finer_rate_is_rounded_up_on_request():
    assert parse_rates(b"prefix,rate\n44,0.0101\n", should_round_up=True) == {"44": 2}


@pytest.fixture
def run_import(tmp_path, database_url, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", database_url)

    def import_text(text):
        (tmp_path / "rates.csv").write_text(text)
        main([str(tmp_path / "rates.csv")])

    return import_text


async def test_import_replaces_all_rates(caller, run_import):
    run_import("prefix,rate\n33,0.07\n")
    assert (await caller.get("/rates", prefix="33")).json()["perMinuteMinor"] == 7
    assert (await caller.get("/rates", prefix="44")).status_code == 404


async def test_import_with_a_fault_changes_nothing(caller, run_import):
    with pytest.raises(SystemExit, match="Row 3"):
        run_import("prefix,rate\n33,0.07\n44,free\n")
    assert (await caller.get("/rates", prefix="33")).json()["perMinuteMinor"] == 2
