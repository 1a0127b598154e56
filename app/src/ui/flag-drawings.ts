import ALG from 'country-flag-icons/string/3x2/DZ';
import ARG from 'country-flag-icons/string/3x2/AR';
import AUS from 'country-flag-icons/string/3x2/AU';
import AUT from 'country-flag-icons/string/3x2/AT';
import BEL from 'country-flag-icons/string/3x2/BE';
import BIH from 'country-flag-icons/string/3x2/BA';
import BRA from 'country-flag-icons/string/3x2/BR';
import CAN from 'country-flag-icons/string/3x2/CA';
import CIV from 'country-flag-icons/string/3x2/CI';
import COD from 'country-flag-icons/string/3x2/CD';
import COL from 'country-flag-icons/string/3x2/CO';
import CPV from 'country-flag-icons/string/3x2/CV';
import CRO from 'country-flag-icons/string/3x2/HR';
import CUW from 'country-flag-icons/string/3x2/CW';
import CZE from 'country-flag-icons/string/3x2/CZ';
import ECU from 'country-flag-icons/string/3x2/EC';
import EGY from 'country-flag-icons/string/3x2/EG';
import ENG from 'country-flag-icons/string/3x2/GB-ENG';
import ESP from 'country-flag-icons/string/3x2/ES';
import FRA from 'country-flag-icons/string/3x2/FR';
import GER from 'country-flag-icons/string/3x2/DE';
import GHA from 'country-flag-icons/string/3x2/GH';
import HAI from 'country-flag-icons/string/3x2/HT';
import IRN from 'country-flag-icons/string/3x2/IR';
import IRQ from 'country-flag-icons/string/3x2/IQ';
import JOR from 'country-flag-icons/string/3x2/JO';
import JPN from 'country-flag-icons/string/3x2/JP';
import KOR from 'country-flag-icons/string/3x2/KR';
import KSA from 'country-flag-icons/string/3x2/SA';
import MAR from 'country-flag-icons/string/3x2/MA';
import MEX from 'country-flag-icons/string/3x2/MX';
import NED from 'country-flag-icons/string/3x2/NL';
import NOR from 'country-flag-icons/string/3x2/NO';
import NZL from 'country-flag-icons/string/3x2/NZ';
import PAN from 'country-flag-icons/string/3x2/PA';
import PAR from 'country-flag-icons/string/3x2/PY';
import POR from 'country-flag-icons/string/3x2/PT';
import QAT from 'country-flag-icons/string/3x2/QA';
import RSA from 'country-flag-icons/string/3x2/ZA';
import SCO from 'country-flag-icons/string/3x2/GB-SCT';
import SEN from 'country-flag-icons/string/3x2/SN';
import SUI from 'country-flag-icons/string/3x2/CH';
import SWE from 'country-flag-icons/string/3x2/SE';
import TUN from 'country-flag-icons/string/3x2/TN';
import TUR from 'country-flag-icons/string/3x2/TR';
import URU from 'country-flag-icons/string/3x2/UY';
import USA from 'country-flag-icons/string/3x2/US';
import UZB from 'country-flag-icons/string/3x2/UZ';

/** SVG by team code. Each is imported alone: the package's index would bundle every country. */
// prettier-ignore
export const FLAG_DRAWINGS: ReadonlyMap<string, string> = new Map(Object.entries({
  ALG, ARG, AUS, AUT, BEL, BIH, BRA, CAN, CIV, COD, COL, CPV, CRO, CUW, CZE, ECU,
  EGY, ENG, ESP, FRA, GER, GHA, HAI, IRN, IRQ, JOR, JPN, KOR, KSA, MAR, MEX, NED,
  NOR, NZL, PAN, PAR, POR, QAT, RSA, SCO, SEN, SUI, SWE, TUN, TUR, URU, USA, UZB,
}));
