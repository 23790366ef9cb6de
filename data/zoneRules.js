// Written by scripts/zoneRules.js, and read by lib/zones.js.
export default {
 "version": "2026f",
 "published": "2026-10-29",
 "lastYear": 2045,
 "zones": [
  [
   "africa/abidjan africa/accra africa/bamako africa/banjul africa/bissau africa/conakry africa/dakar africa/freetown africa/lome africa/monrovia africa/nouakchott africa/ouagadougou africa/timbuktu america/danmarkshavn atlantic/reykjavik atlantic/st_helena etc/gmt etc/gmt+0 etc/gmt-0 etc/gmt0 etc/greenwich etc/uct etc/utc etc/universal etc/zulu gmt gmt+0 gmt-0 gmt0 greenwich iceland uct utc universal zulu",
   "0"
  ],
  [
   "africa/addis_ababa africa/asmara africa/asmera africa/dar_es_salaam africa/djibouti africa/kampala africa/mogadishu africa/nairobi antarctica/syowa asia/aden asia/bahrain asia/kuwait asia/qatar asia/riyadh etc/gmt-3 indian/antananarivo indian/comoro indian/mayotte",
   "50"
  ],
  [
   "africa/algiers africa/bangui africa/brazzaville africa/douala africa/kinshasa africa/lagos africa/libreville africa/luanda africa/malabo africa/ndjamena africa/niamey africa/porto-novo etc/gmt-1",
   "1o"
  ],
  [
   "africa/blantyre africa/bujumbura africa/gaborone africa/harare africa/johannesburg africa/kigali africa/lubumbashi africa/lusaka africa/maputo africa/maseru africa/mbabane etc/gmt-2",
   "3c"
  ],
  [
   "africa/cairo egypt",
   "3c booco 50 43qc 3c 74po 50 3vyc 3c 7cho 50 3o6c 3c 7s1o 50 36ec 3c xdo 50 nac 3c 14u1o 50 1amc 3c 12xo 50 1q6c 3c 2osho 50 5m6c 3c 5m9o 50 5tyc 3c 5eho 50 5tyc 3c 5eho 50 5tyc 3c 5m9o 50 5m6c 3c 5m9o 50 5m6c 3c 5m9o 50 5m6c 3c 5m9o 50 5tyc 3c 5eho 50 5tyc 3c 5m9o 50 5m6c 3c 5m9o 50 5m6c 3c 5m9o 50 5m6c 3c 5m9o 50 5m6c 3c 5m9o 50 5tyc 3c 5eho 50 5tyc 3c 5m9o 50 5m6c 3c 5m9o 50 5m6c 3c 5m9o 50 5m6c 3c 5m9o 50 5tyc 3c 5eho 50 5tyc 3c 5eho 50 5tyc 3c 5m9o 50 5m6c 3c 5m9o 50 5m6c 3c"
  ],
  [
   "africa/casablanca africa/el_aaiun",
   "0 c1200 1o 2u6c 0 8fdo 1o 2hyc 0 7u9o 1o 30uc 0 7cho 1o 3o6c 0 8fh0 1o 2j40 0 yg0 1o 19k0 0 6hc0 1o 25s0 0 11s0 1o 2eo0 0 4r40 1o 2s00 0 12w0 1o 2mg0 0 4r40 1o 2dk0 0 12w0 1o 30w0 0 4r40 1o 25s0 0 12w0 1o 3gg0 0 4jc0 1o 1q80 0 1ao0 1o 3o80 0 4jc0 1o 1ig0 0 12w0 1o 9xs0 0 12w0 1o 9q00 0 1ao0 1o 9q00 0 12w0 1o 9q00 0 1ao0 1o 9q00 0 12w0 1o 9xs0 0 12w0 1o 9q00 0 1ao0 1o 9q00 0 12w0 1o 5m6c 0"
  ],
  [
   "africa/ceuta arctic/longyearbyen atlantic/jan_mayen cet europe/amsterdam europe/andorra europe/belgrade europe/berlin europe/bratislava europe/brussels europe/budapest europe/busingen europe/copenhagen europe/gibraltar europe/ljubljana europe/luxembourg europe/madrid europe/malta europe/monaco europe/oslo europe/paris europe/podgorica europe/prague europe/rome europe/san_marino europe/sarajevo europe/skopje europe/stockholm europe/tirane europe/vaduz europe/vatican europe/vienna europe/warsaw europe/zagreb europe/zurich met poland",
   "1o bnnto 3c 6p40 1o 4r40 3c 6hc0 1o 4r40 3c 6hc0 1o 4r40 3c 6p40 1o 4jc0 3c 6p40 1o 4jc0 3c 6p40 1o 4r40 3c 6hc0 1o 4r40 3c 6hc0 1o 4r40 3c 6hc0 1o 4r40 3c 6p40 1o 4jc0 3c 6p40 1o 4jc0 3c 6p40 1o 4r40 3c 6hc0 1o 4r40 3c 6hc0 1o 4r40 3c 6p40 1o 4jc0 3c 6p40 1o 4jc0 3c 6p40 1o 4r40 3c 6hc0 1o 4r40 3c 6hc0 1o 4r40 3c 6hc0 1o 4r40 3c 6p40 1o 4jc0 3c 6p40 1o 4jc0 3c 6p40 1o 4r40 3c 6hc0 1o 4r40 3c 6hc0 1o 4r40 3c 6p40 1o 4jc0 3c 6p40 1o 4jc0 3c 6p40 1o 4jc0 3c 6p40 1o 4r40 3c 6hc0 1o 4r40 3c 6hc0 1o 4r40 3c 6p40 1o 4jc0 3c 6p40 1o 4jc0 3c 6p40 1o 4r40 3c 6hc0 1o 4r40 3c 6hc0 1o 4r40 3c 6hc0 1o 4r40 3c 6p40 1o 4jc0 3c 6p40 1o"
  ],
  [
   "africa/juba",
   "50 fzw30 3c"
  ],
  [
   "africa/khartoum",
   "50 ez830 3c"
  ],
  [
   "africa/sao_tome",
   "0 f141o 1o b9k0 0"
  ],
  [
   "africa/tripoli libya",
   "3c df5c0 1o 4ag0 3c"
  ],
  [
   "africa/tunis",
   "1o bnnto 3c 6p40 1o 4r40 3c 6hc0 1o"
  ],
  [
   "africa/windhoek",
   "3c bnvk0 1o 4r5o 3c 6p2c 1o 4r5o 3c 6hac 1o 4r5o 3c 6hac 1o 4r5o 3c 6hac 1o 4r5o 3c 6hac 1o 4r5o 3c 6p2c 1o 4jdo 3c 6p2c 1o 4r5o 3c 6hac 1o 4r5o 3c 6hac 1o 4r5o 3c 6hac 1o 4r5o 3c"
  ],
  [
   "america/adak america/atka us/aleutian",
   "-go bn8s0 -f0 7cec -go 3w1o -f0 7cec -go 3w1o -f0 7cec -go 43to -f0 7cec -go 3w1o -f0 7cec -go 3w1o -f0 7cec -go 3w1o -f0 7cec -go 3w1o -f0 7cec -go 3w1o -f0 7cec -go 43to -f0 7cec -go 3w1o -f0 7cec -go 3w1o -f0 7cec -go 3w1o -f0 7cec -go 3w1o -f0 7cec -go 43to -f0 7cec -go 3w1o -f0 7cec -go 3w1o -f0 7cec -go 3w1o -f0 7cec -go 3w1o -f0 7cec -go 3w1o -f0 7cec -go 43to -f0 7cec -go 3w1o -f0 7cec -go 3w1o -f0 7cec -go 3w1o -f0 7cec -go 3w1o -f0 7cec -go 43to -f0 7cec -go 3w1o -f0 7cec -go 3w1o -f0 7cec -go 3w1o -f0 7cec -go 3w1o -f0 7cec -go 3w1o -f0 7cec -go 43to -f0 7cec -go 3w1o -f0 7cec -go 3w1o -f0 7cec -go 3w1o -f0 7cec -go 3w1o -f0 7cec -go 3w1o -f0 7cec -go 43to -f0 7cec -go 3w1o -f0 7cec -go"
  ],
  [
   "america/anchorage america/juneau america/nome america/sitka america/yakutat us/alaska",
   "-f0 bn8qc -dc 7cec -f0 3w1o -dc 7cec -f0 3w1o -dc 7cec -f0 43to -dc 7cec -f0 3w1o -dc 7cec -f0 3w1o -dc 7cec -f0 3w1o -dc 7cec -f0 3w1o -dc 7cec -f0 3w1o -dc 7cec -f0 43to -dc 7cec -f0 3w1o -dc 7cec -f0 3w1o -dc 7cec -f0 3w1o -dc 7cec -f0 3w1o -dc 7cec -f0 43to -dc 7cec -f0 3w1o -dc 7cec -f0 3w1o -dc 7cec -f0 3w1o -dc 7cec -f0 3w1o -dc 7cec -f0 3w1o -dc 7cec -f0 43to -dc 7cec -f0 3w1o -dc 7cec -f0 3w1o -dc 7cec -f0 3w1o -dc 7cec -f0 3w1o -dc 7cec -f0 43to -dc 7cec -f0 3w1o -dc 7cec -f0 3w1o -dc 7cec -f0 3w1o -dc 7cec -f0 3w1o -dc 7cec -f0 3w1o -dc 7cec -f0 43to -dc 7cec -f0 3w1o -dc 7cec -f0 3w1o -dc 7cec -f0 3w1o -dc 7cec -f0 3w1o -dc 7cec -f0 3w1o -dc 7cec -f0 43to -dc 7cec -f0 3w1o -dc 7cec -f0"
  ],
  [
   "america/anguilla america/antigua america/aruba america/barbados america/blanc-sablon america/boa_vista america/curacao america/dominica america/grenada america/guadeloupe america/guyana america/kralendijk america/la_paz america/lower_princes america/manaus america/marigot america/martinique america/montserrat america/port_of_spain america/porto_velho america/puerto_rico america/santo_domingo america/st_barthelemy america/st_kitts america/st_lucia america/st_thomas america/st_vincent america/tortola america/virgin brazil/west etc/gmt+4",
   "-6o"
  ],
  [
   "america/araguaina",
   "-50 dej90 -3c 3o6c -50"
  ],
  [
   "america/argentina/buenos_aires america/argentina/cordoba america/argentina/tucuman america/buenos_aires america/cordoba america/rosario",
   "-50 bwb10 -3c 2dic -50 6p5o -3c 4jac -50"
  ],
  [
   "america/argentina/catamarca america/argentina/comodrivadavia america/argentina/jujuy america/argentina/la_rioja america/argentina/mendoza america/argentina/rio_gallegos america/argentina/salta america/argentina/san_juan america/argentina/ushuaia america/catamarca america/jujuy america/mendoza",
   "-50 bwb10 -3c 2dic -50"
  ],
  [
   "america/argentina/san_luis",
   "-50 bwb10 -3c oec -50 1hdo -6o 6p5o -50 4jac -6o 6p5o -50"
  ],
  [
   "america/asuncion",
   "-50 bn8d0 -6o 6wxo -50 4bic -6o 6wxo -50 4bic -6o 6wxo -50 5eec -6o 5eho -50 5tyc -6o 5eho -50 5tyc -6o 5m9o -50 56mc -6o 61to -50 56mc -6o 61to -50 56mc -6o 61to -50 5eec -6o 5u1o -50 5eec -6o 5u1o -50 5eec -6o 61to -50 56mc -6o 61to -50 56mc -6o 61to -50 5eec -6o 5u1o -50 5eec -6o 5u1o -50 5eec -6o 5u1o -50 5eec -6o 61to -50"
  ],
  [
   "america/atikokan america/bogota america/cayman america/coral_harbour america/guayaquil america/jamaica america/lima america/panama est etc/gmt+5 jamaica",
   "-8c"
  ],
  [
   "america/bahia",
   "-50 d3310 -3c 43qc -50"
  ],
  [
   "america/bahia_banderas",
   "-bo bnvz0 -a0 6hac -bo 4yxo -a0 69ic -bo 4yxo -a0 69ic -bo 4yxo -8c 6h8o -a0 4r5o -8c 6hac -a0 4r5o -8c 6hac -a0 4yxo -8c 69ic -a0 4yxo -8c 69ic -a0 4yxo -8c 69ic -a0 4yxo -8c 6hac -a0 4r5o -8c 6hac -a0 4r5o -8c 6hac -a0 4yxo -8c 69ic -a0 4yxo -8c 69ic -a0 4yxo -8c 6hac -a0 4r5o -8c 6hac -a0"
  ],
  [
   "america/belem america/cayenne america/fortaleza america/maceio america/paramaribo america/recife antarctica/rothera etc/gmt+3",
   "-50"
  ],
  [
   "america/belize america/costa_rica america/el_salvador america/guatemala america/managua america/regina america/swift_current america/tegucigalpa canada/saskatchewan etc/gmt+6 pacific/galapagos",
   "-a0"
  ],
  [
   "america/boise america/cambridge_bay america/denver america/shiprock mst7mdt navajo us/mountain",
   "-bo bn8n0 -a0 7cec -bo 3w1o -a0 7cec -bo 3w1o -a0 7cec -bo 43to -a0 7cec -bo 3w1o -a0 7cec -bo 3w1o -a0 7cec -bo 3w1o -a0 7cec -bo 3w1o -a0 7cec -bo 3w1o -a0 7cec -bo 43to -a0 7cec -bo 3w1o -a0 7cec -bo 3w1o -a0 7cec -bo 3w1o -a0 7cec -bo 3w1o -a0 7cec -bo 43to -a0 7cec -bo 3w1o -a0 7cec -bo 3w1o -a0 7cec -bo 3w1o -a0 7cec -bo 3w1o -a0 7cec -bo 3w1o -a0 7cec -bo 43to -a0 7cec -bo 3w1o -a0 7cec -bo 3w1o -a0 7cec -bo 3w1o -a0 7cec -bo 3w1o -a0 7cec -bo 43to -a0 7cec -bo 3w1o -a0 7cec -bo 3w1o -a0 7cec -bo 3w1o -a0 7cec -bo 3w1o -a0 7cec -bo 3w1o -a0 7cec -bo 43to -a0 7cec -bo 3w1o -a0 7cec -bo 3w1o -a0 7cec -bo 3w1o -a0 7cec -bo 3w1o -a0 7cec -bo 3w1o -a0 7cec -bo 43to -a0 7cec -bo 3w1o -a0 7cec -bo"
  ],
  [
   "america/campo_grande america/cuiaba",
   "-50 bmst0 -6o 74po -50 3vyc -6o 7k9o -50 3o6c -6o 7k9o -50 3vyc -6o 7cho -50 3vyc -6o 7cho -50 43qc -6o 7cho -50 3o6c -6o 7k9o -50 3o6c -6o 7k9o -50 3vyc -6o 7cho -50 3vyc -6o 7cho -50 3vyc -6o 7cho -50 3vyc -6o 7zto -50 38mc -6o"
  ],
  [
   "america/cancun",
   "-a0 bnvxc -8c 6hac -a0 4yxo -8c 69ic -a0 4yxo -8c 69ic -a0 4yxo -8c 6hac -a0 4r5o -8c 6hac -a0 4r5o -8c 6hac -a0 4yxo -8c 69ic -a0 4yxo -8c 69ic -a0 30xo -8c"
  ],
  [
   "america/caracas",
   "-6o bvnvo -7i 2mmo0 -6o"
  ],
  [
   "america/chicago america/indiana/knox america/indiana/tell_city america/knox_in america/menominee america/north_dakota/center america/north_dakota/new_salem america/rankin_inlet cst6cdt us/central us/indiana-starke",
   "-a0 bn8lc -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 43to -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 43to -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 43to -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 43to -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 43to -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 43to -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 43to -8c 7cec -a0 3w1o -8c 7cec -a0"
  ],
  [
   "america/chihuahua",
   "-bo bnvz0 -a0 6hac -bo 4yxo -a0 69ic -bo 4yxo -a0 69ic -bo 4yxo -a0 6hac -bo 4r5o -a0 6hac -bo 4r5o -a0 6hac -bo 4yxo -a0 69ic -bo 4yxo -a0 69ic -bo 4yxo -a0 69ic -bo 4yxo -a0 6hac -bo 4r5o -a0 6hac -bo 4r5o -a0 6hac -bo 4yxo -a0 69ic -bo 4yxo -a0 69ic -bo 4yxo -a0 6hac -bo 4r5o -a0"
  ],
  [
   "america/ciudad_juarez",
   "-bo bnvz0 -a0 6hac -bo 4yxo -a0 69ic -bo 4yxo -a0 69ic -bo 4blo -a0 7cec -bo 3w1o -a0 7cec -bo 3w1o -a0 7cec -bo 3w1o -a0 7cec -bo 3w1o -a0 7cec -bo 3w1o -a0 7cec -bo 43to -a0 7cec -bo 3w1o -a0 7cec -bo 3w1o -a0 7cec -bo 3w1o -a0 7cec -bo 3w1o -a0 7cec -bo 43to -a0 7cec -bo 3w1o -a0 82z0 -bo 35h0 -a0 7cec -bo 3w1o -a0 7cec -bo 3w1o -a0 7cec -bo 3w1o -a0 7cec -bo 43to -a0 7cec -bo 3w1o -a0 7cec -bo 3w1o -a0 7cec -bo 3w1o -a0 7cec -bo 3w1o -a0 7cec -bo 43to -a0 7cec -bo 3w1o -a0 7cec -bo 3w1o -a0 7cec -bo 3w1o -a0 7cec -bo 3w1o -a0 7cec -bo 3w1o -a0 7cec -bo 43to -a0 7cec -bo 3w1o -a0 7cec -bo 3w1o -a0 7cec -bo 3w1o -a0 7cec -bo 3w1o -a0 7cec -bo 3w1o -a0 7cec -bo 43to -a0 7cec -bo 3w1o -a0 7cec -bo"
  ],
  [
   "america/coyhaique",
   "-50 bn8d0 -6o 6p5o -50 56mc -6o 61to -50 4r2c -6o 6hdo -50 5eec -6o 5u1o -50 6hac -6o 38po -50 7ryc -6o 3w1o -50 7cec -6o 43to -50 74mc -6o 43to -50 j0ec -6o 2t5o -50 8fac -6o 2t5o -50 8fac -6o 2t5o -50 7cec -6o 4r5o -50 6hac -6o 4r5o -50 6hac -6o 4r5o -50 6hac -6o 4yxo -50 69ic -6o 4r5o -50 6p2c -6o 4r5o -50"
  ],
  [
   "america/creston america/dawson_creek america/hermosillo america/phoenix etc/gmt+7 mst us/arizona",
   "-bo"
  ],
  [
   "america/dawson america/whitehorse canada/yukon",
   "-dc bn8oo -bo 7cec -dc 3w1o -bo 7cec -dc 3w1o -bo 7cec -dc 43to -bo 7cec -dc 3w1o -bo 7cec -dc 3w1o -bo 7cec -dc 3w1o -bo 7cec -dc 3w1o -bo 7cec -dc 3w1o -bo 7cec -dc 43to -bo 7cec -dc 3w1o -bo 7cec -dc 3w1o -bo 7cec -dc 3w1o -bo 7cec -dc 3w1o -bo"
  ],
  [
   "america/detroit america/fort_wayne america/indiana/indianapolis america/indiana/marengo america/indiana/vevay america/indianapolis america/iqaluit america/kentucky/louisville america/kentucky/monticello america/louisville america/montreal america/nassau america/new_york america/nipigon america/pangnirtung america/thunder_bay america/toronto canada/eastern est5edt us/east-indiana us/eastern us/michigan",
   "-8c bn8jo -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 43to -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 43to -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 43to -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 43to -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 43to -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 43to -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 43to -6o 7cec -8c 3w1o -6o 7cec -8c"
  ],
  [
   "america/edmonton america/inuvik america/yellowknife canada/mountain",
   "-bo bn8n0 -a0 7cec -bo 3w1o -a0 7cec -bo 3w1o -a0 7cec -bo 43to -a0 7cec -bo 3w1o -a0 7cec -bo 3w1o -a0 7cec -bo 3w1o -a0 7cec -bo 3w1o -a0 7cec -bo 3w1o -a0 7cec -bo 43to -a0 7cec -bo 3w1o -a0 7cec -bo 3w1o -a0 7cec -bo 3w1o -a0 7cec -bo 3w1o -a0 7cec -bo 43to -a0 7cec -bo 3w1o -a0 7cec -bo 3w1o -a0 7cec -bo 3w1o -a0 7cec -bo 3w1o -a0 7cec -bo 3w1o -a0"
  ],
  [
   "america/eirunepe america/porto_acre america/rio_branco brazil/acre",
   "-8c c1rsc -6o 1onac -8c"
  ],
  [
   "america/ensenada america/santa_isabel america/tijuana mexico/bajanorte",
   "-dc bnw0o -bo 6hac -dc 4yxo -bo 69ic -dc 4yxo -bo 69ic -dc 4blo -bo 7cec -dc 3w1o -bo 7cec -dc 3w1o -bo 7cec -dc 3w1o -bo 7cec -dc 3w1o -bo 7cec -dc 3w1o -bo 7cec -dc 43to -bo 7cec -dc 3w1o -bo 7cec -dc 3w1o -bo 7cec -dc 3w1o -bo 7cec -dc 3w1o -bo 7cec -dc 43to -bo 7cec -dc 3w1o -bo 7cec -dc 3w1o -bo 7cec -dc 3w1o -bo 7cec -dc 3w1o -bo 7cec -dc 3w1o -bo 7cec -dc 43to -bo 7cec -dc 3w1o -bo 7cec -dc 3w1o -bo 7cec -dc 3w1o -bo 7cec -dc 3w1o -bo 7cec -dc 43to -bo 7cec -dc 3w1o -bo 7cec -dc 3w1o -bo 7cec -dc 3w1o -bo 7cec -dc 3w1o -bo 7cec -dc 3w1o -bo 7cec -dc 43to -bo 7cec -dc 3w1o -bo 7cec -dc 3w1o -bo 7cec -dc 3w1o -bo 7cec -dc 3w1o -bo 7cec -dc 3w1o -bo 7cec -dc 43to -bo 7cec -dc 3w1o -bo 7cec -dc"
  ],
  [
   "america/fort_nelson",
   "-dc bn8oo -bo 7cec -dc 3w1o -bo 7cec -dc 3w1o -bo 7cec -dc 43to -bo 7cec -dc 3w1o -bo 7cec -dc 3w1o -bo 7cec -dc 3w1o -bo 7cec -dc 3w1o -bo 7cec -dc 3w1o -bo"
  ],
  [
   "america/glace_bay america/halifax america/moncton america/thule atlantic/bermuda canada/atlantic",
   "-6o bn8i0 -50 7cec -6o 3w1o -50 7cec -6o 3w1o -50 7cec -6o 43to -50 7cec -6o 3w1o -50 7cec -6o 3w1o -50 7cec -6o 3w1o -50 7cec -6o 3w1o -50 7cec -6o 3w1o -50 7cec -6o 43to -50 7cec -6o 3w1o -50 7cec -6o 3w1o -50 7cec -6o 3w1o -50 7cec -6o 3w1o -50 7cec -6o 43to -50 7cec -6o 3w1o -50 7cec -6o 3w1o -50 7cec -6o 3w1o -50 7cec -6o 3w1o -50 7cec -6o 3w1o -50 7cec -6o 43to -50 7cec -6o 3w1o -50 7cec -6o 3w1o -50 7cec -6o 3w1o -50 7cec -6o 3w1o -50 7cec -6o 43to -50 7cec -6o 3w1o -50 7cec -6o 3w1o -50 7cec -6o 3w1o -50 7cec -6o 3w1o -50 7cec -6o 3w1o -50 7cec -6o 43to -50 7cec -6o 3w1o -50 7cec -6o 3w1o -50 7cec -6o 3w1o -50 7cec -6o 3w1o -50 7cec -6o 3w1o -50 7cec -6o 43to -50 7cec -6o 3w1o -50 7cec -6o"
  ],
  [
   "america/godthab america/nuuk",
   "-50 bnnto -3c 6p40 -50 4r40 -3c 6hc0 -50 4r40 -3c 6hc0 -50 4r40 -3c 6p40 -50 4jc0 -3c 6p40 -50 4jc0 -3c 6p40 -50 4r40 -3c 6hc0 -50 4r40 -3c 6hc0 -50 4r40 -3c 6hc0 -50 4r40 -3c 6p40 -50 4jc0 -3c 6p40 -50 4jc0 -3c 6p40 -50 4r40 -3c 6hc0 -50 4r40 -3c 6hc0 -50 4r40 -3c 6p40 -50 4jc0 -3c 6p40 -50 4jc0 -3c bg80 -1o 6hc0 -3c 4r40 -1o 6hc0 -3c 4r40 -1o 6hc0 -3c 4r40 -1o 6p40 -3c 4jc0 -1o 6p40 -3c 4jc0 -1o 6p40 -3c 4r40 -1o 6hc0 -3c 4r40 -1o 6hc0 -3c 4r40 -1o 6p40 -3c 4jc0 -1o 6p40 -3c 4jc0 -1o 6p40 -3c 4jc0 -1o 6p40 -3c 4r40 -1o 6hc0 -3c 4r40 -1o 6hc0 -3c 4r40 -1o 6p40 -3c 4jc0 -1o 6p40 -3c 4jc0 -1o 6p40 -3c 4r40 -1o 6hc0 -3c 4r40 -1o 6hc0 -3c 4r40 -1o 6hc0 -3c 4r40 -1o 6p40 -3c 4jc0 -1o 6p40 -3c"
  ],
  [
   "america/goose_bay",
   "-6o bn8ep -50 7cec -6o 3w1o -50 7cec -6o 3w1o -50 7cec -6o 43to -50 7cec -6o 3w1o -50 7chn -6o 3w1o -50 7cec -6o 3w1o -50 7cec -6o 3w1o -50 7cec -6o 3w1o -50 7cec -6o 43to -50 7cec -6o 3w1o -50 7cec -6o 3w1o -50 7cec -6o 3w1o -50 7cec -6o 3w1o -50 7cec -6o 43to -50 7cec -6o 3w1o -50 7cec -6o 3w1o -50 7cec -6o 3w1o -50 7cec -6o 3w1o -50 7cec -6o 3w1o -50 7cec -6o 43to -50 7cec -6o 3w1o -50 7cec -6o 3w1o -50 7cec -6o 3w1o -50 7cec -6o 3w1o -50 7cec -6o 43to -50 7cec -6o 3w1o -50 7cec -6o 3w1o -50 7cec -6o 3w1o -50 7cec -6o 3w1o -50 7cec -6o 3w1o -50 7cec -6o 43to -50 7cec -6o 3w1o -50 7cec -6o 3w1o -50 7cec -6o 3w1o -50 7cec -6o 3w1o -50 7cec -6o 3w1o -50 7cec -6o 43to -50 7cec -6o 3w1o -50 7cec -6o"
  ],
  [
   "america/grand_turk",
   "-8c bn8jo -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 43to -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 159ic -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 43to -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 43to -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 43to -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 43to -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 43to -6o 7cec -8c 3w1o -6o 7cec -8c"
  ],
  [
   "america/havana cuba",
   "-8c bn8gc -6o 74o0 -8c 4bk0 -6o 6ww0 -8c 43s0 -6o 74o0 -8c 4bk0 -6o 74o0 -8c 4bk0 -6o 7cg0 -8c 4bk0 -6o 6p40 -8c 3w00 -6o 7cg0 -8c 3w00 -6o 7cg0 -8c 3w00 -6o 7cg0 -8c 43s0 -6o 7cg0 -8c 3w00 -6o 7cg0 -8c 3w00 -6o 7cg0 -8c 3w00 -6o 7cg0 -8c 3w00 -6o 7cg0 -8c 43s0 -6o 7cg0 -8c 3w00 -6o 7cg0 -8c 3w00 -6o 7cg0 -8c 3w00 -6o 7cg0 -8c 3w00 -6o 7cg0 -8c 3w00 -6o iso0 -8c 3w00 -6o 7cg0 -8c 3w00 -6o 7cg0 -8c 3w00 -6o 7cg0 -8c 3w00 -6o 7cg0 -8c 43s0 -6o 7cg0 -8c 3w00 -6o 7cg0 -8c 3w00 -6o 7cg0 -8c 3w00 -6o 7cg0 -8c 3w00 -6o 7cg0 -8c 3w00 -6o 7cg0 -8c 43s0 -6o 7cg0 -8c 3w00 -6o 7cg0 -8c 3w00 -6o 7cg0 -8c 3w00 -6o 7cg0 -8c 3w00 -6o 7cg0 -8c 3w00 -6o 7cg0 -8c 43s0 -6o 7cg0 -8c 3w00 -6o 7cg0 -8c"
  ],
  [
   "america/indiana/petersburg america/indiana/vincennes",
   "-a0 bn8lc -8c b8ec -6o 7cec -8c 3w1o -6o 7cec -8c 43to -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 43to -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 43to -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 43to -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 43to -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 43to -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 43to -6o 7cec -8c 3w1o -6o 7cec -8c"
  ],
  [
   "america/indiana/winamac",
   "-a0 bn8lc -6o 7cco -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 43to -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 43to -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 43to -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 43to -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 43to -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 43to -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 43to -6o 7cec -8c 3w1o -6o 7cec -8c"
  ],
  [
   "america/los_angeles pst8pdt us/pacific",
   "-dc bn8oo -bo 7cec -dc 3w1o -bo 7cec -dc 3w1o -bo 7cec -dc 43to -bo 7cec -dc 3w1o -bo 7cec -dc 3w1o -bo 7cec -dc 3w1o -bo 7cec -dc 3w1o -bo 7cec -dc 3w1o -bo 7cec -dc 43to -bo 7cec -dc 3w1o -bo 7cec -dc 3w1o -bo 7cec -dc 3w1o -bo 7cec -dc 3w1o -bo 7cec -dc 43to -bo 7cec -dc 3w1o -bo 7cec -dc 3w1o -bo 7cec -dc 3w1o -bo 7cec -dc 3w1o -bo 7cec -dc 3w1o -bo 7cec -dc 43to -bo 7cec -dc 3w1o -bo 7cec -dc 3w1o -bo 7cec -dc 3w1o -bo 7cec -dc 3w1o -bo 7cec -dc 43to -bo 7cec -dc 3w1o -bo 7cec -dc 3w1o -bo 7cec -dc 3w1o -bo 7cec -dc 3w1o -bo 7cec -dc 3w1o -bo 7cec -dc 43to -bo 7cec -dc 3w1o -bo 7cec -dc 3w1o -bo 7cec -dc 3w1o -bo 7cec -dc 3w1o -bo 7cec -dc 3w1o -bo 7cec -dc 43to -bo 7cec -dc 3w1o -bo 7cec -dc"
  ],
  [
   "america/matamoros",
   "-a0 bnvxc -8c 6hac -a0 4yxo -8c 69ic -a0 4yxo -8c 69ic -a0 4blo -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 43to -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 43to -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 43to -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 43to -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 43to -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 43to -8c 7cec -a0 3w1o -8c 7cec -a0"
  ],
  [
   "america/mazatlan mexico/bajasur",
   "-bo bnvz0 -a0 6hac -bo 4yxo -a0 69ic -bo 4yxo -a0 69ic -bo 4yxo -a0 6hac -bo 4r5o -a0 6hac -bo 4r5o -a0 6hac -bo 4yxo -a0 69ic -bo 4yxo -a0 69ic -bo 4yxo -a0 69ic -bo 4yxo -a0 6hac -bo 4r5o -a0 6hac -bo 4r5o -a0 6hac -bo 4yxo -a0 69ic -bo 4yxo -a0 69ic -bo 4yxo -a0 6hac -bo 4r5o -a0 6hac -bo"
  ],
  [
   "america/merida america/mexico_city america/monterrey mexico/general",
   "-a0 bnvxc -8c 6hac -a0 4yxo -8c 69ic -a0 4yxo -8c 69ic -a0 4yxo -8c 6hac -a0 4r5o -8c 6hac -a0 4r5o -8c 6hac -a0 4yxo -8c 69ic -a0 4yxo -8c 69ic -a0 4yxo -8c 69ic -a0 4yxo -8c 6hac -a0 4r5o -8c 6hac -a0 4r5o -8c 6hac -a0 4yxo -8c 69ic -a0 4yxo -8c 69ic -a0 4yxo -8c 6hac -a0 4r5o -8c 6hac -a0"
  ],
  [
   "america/metlakatla",
   "-dc ecogo -f0 43to -dc 7cec -f0 3w1o -dc 7cec -f0 3w1o -dc 9pyc -f0 1iho -dc 7cec -f0 3w1o -dc 7cec -f0 43to -dc 7cec -f0 3w1o -dc 7cec -f0 3w1o -dc 7cec -f0 3w1o -dc 7cec -f0 3w1o -dc 7cec -f0 3w1o -dc 7cec -f0 43to -dc 7cec -f0 3w1o -dc 7cec -f0 3w1o -dc 7cec -f0 3w1o -dc 7cec -f0 3w1o -dc 7cec -f0 43to -dc 7cec -f0 3w1o -dc 7cec -f0 3w1o -dc 7cec -f0 3w1o -dc 7cec -f0 3w1o -dc 7cec -f0 3w1o -dc 7cec -f0 43to -dc 7cec -f0 3w1o -dc 7cec -f0 3w1o -dc 7cec -f0 3w1o -dc 7cec -f0 3w1o -dc 7cec -f0 3w1o -dc 7cec -f0 43to -dc 7cec -f0 3w1o -dc 7cec -f0"
  ],
  [
   "america/miquelon",
   "-50 bn8gc -3c 7cec -50 3w1o -3c 7cec -50 3w1o -3c 7cec -50 43to -3c 7cec -50 3w1o -3c 7cec -50 3w1o -3c 7cec -50 3w1o -3c 7cec -50 3w1o -3c 7cec -50 3w1o -3c 7cec -50 43to -3c 7cec -50 3w1o -3c 7cec -50 3w1o -3c 7cec -50 3w1o -3c 7cec -50 3w1o -3c 7cec -50 43to -3c 7cec -50 3w1o -3c 7cec -50 3w1o -3c 7cec -50 3w1o -3c 7cec -50 3w1o -3c 7cec -50 3w1o -3c 7cec -50 43to -3c 7cec -50 3w1o -3c 7cec -50 3w1o -3c 7cec -50 3w1o -3c 7cec -50 3w1o -3c 7cec -50 43to -3c 7cec -50 3w1o -3c 7cec -50 3w1o -3c 7cec -50 3w1o -3c 7cec -50 3w1o -3c 7cec -50 3w1o -3c 7cec -50 43to -3c 7cec -50 3w1o -3c 7cec -50 3w1o -3c 7cec -50 3w1o -3c 7cec -50 3w1o -3c 7cec -50 3w1o -3c 7cec -50 43to -3c 7cec -50 3w1o -3c 7cec -50"
  ],
  [
   "america/montevideo",
   "-3c bn8eo -50 6hdo -3c 4r2c -50 6hdo -3c 4r2c -50 6hdo -3c 4yuc -50 69lo -3c 4yuc -50 69lo -3c 4yuc -50 6hdo -3c 4r2c -50 6hdo -3c 4r2c -50 6hdo -3c 4r2c -50"
  ],
  [
   "america/noronha atlantic/south_georgia brazil/denoronha etc/gmt+2",
   "-3c"
  ],
  [
   "america/north_dakota/beulah",
   "-bo bn8n0 -a0 7cec -bo 3w1o -a0 7cec -bo 3w1o -a0 7cec -bo 43to -a0 b8ec -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 43to -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 43to -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 43to -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 43to -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 43to -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 43to -8c 7cec -a0 3w1o -8c 7cec -a0"
  ],
  [
   "america/ojinaga",
   "-bo bnvz0 -a0 6hac -bo 4yxo -a0 69ic -bo 4yxo -a0 69ic -bo 4blo -a0 7cec -bo 3w1o -a0 7cec -bo 3w1o -a0 7cec -bo 3w1o -a0 7cec -bo 3w1o -a0 7cec -bo 3w1o -a0 7cec -bo 43to -a0 7cec -bo 3w1o -a0 7cec -bo 3w1o -a0 7cec -bo 3w1o -a0 7cec -bo 3w1o -a0 7cec -bo 43to -a0 7cec -bo 3w1o -a0 b8ec -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 43to -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 43to -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 43to -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 43to -8c 7cec -a0 3w1o -8c 7cec -a0"
  ],
  [
   "america/port-au-prince",
   "-8c d7mjo -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c fc9o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 43to -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 43to -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 43to -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 43to -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 3w1o -6o 7cec -8c 43to -6o 7cec -8c 3w1o -6o 7cec -8c"
  ],
  [
   "america/punta_arenas antarctica/palmer",
   "-50 bn8d0 -6o 6p5o -50 56mc -6o 61to -50 4r2c -6o 6hdo -50 5eec -6o 5u1o -50 6hac -6o 38po -50 7ryc -6o 3w1o -50 7cec -6o 43to -50 74mc -6o 43to -50 j0ec -6o 2t5o -50"
  ],
  [
   "america/rainy_river america/winnipeg canada/central",
   "-a0 bn8lc -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 43to -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 43to -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 43to -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c"
  ],
  [
   "america/resolute",
   "-8c bukzo -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 43to -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 43to -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 43to -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 43to -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 43to -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 43to -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 3w1o -8c 7cec -a0 43to -8c 7cec -a0 3w1o -8c 7cec -a0"
  ],
  [
   "america/santarem",
   "-6o c1rqo -50"
  ],
  [
   "america/santiago chile/continental",
   "-50 bn8d0 -6o 6p5o -50 56mc -6o 61to -50 4r2c -6o 6hdo -50 5eec -6o 5u1o -50 6hac -6o 38po -50 7ryc -6o 3w1o -50 7cec -6o 43to -50 74mc -6o 43to -50 j0ec -6o 2t5o -50 8fac -6o 2t5o -50 8fac -6o 2t5o -50 7cec -6o 4r5o -50 6hac -6o 4r5o -50 6hac -6o 4r5o -50 6hac -6o 4yxo -50 69ic -6o 4r5o -50 6p2c -6o 4r5o -50 6hac -6o 4r5o -50 6hac -6o 4r5o -50 6hac -6o 4r5o -50 6hac -6o 4r5o -50 6p2c -6o 4jdo -50 6p2c -6o 4r5o -50 6hac -6o 4r5o -50 6hac -6o 4r5o -50 6hac -6o 4r5o -50 6hac -6o 4r5o -50 6p2c -6o 4jdo -50 6p2c -6o 4r5o -50 6hac -6o 4r5o -50 6hac -6o 4r5o -50 6hac -6o 4r5o -50 6p2c -6o 4jdo -50 6p2c -6o 4r5o -50 6hac -6o 4r5o -50 6hac -6o 4r5o -50 6hac -6o 4r5o -50 6hac -6o 4r5o -50"
  ],
  [
   "america/sao_paulo brazil/east",
   "-3c bmsrc -50 74po -3c 3vyc -50 7k9o -3c 3o6c -50 7k9o -3c 3vyc -50 7cho -3c 3vyc -50 7cho -3c 43qc -50 7cho -3c 3o6c -50 7k9o -3c 3o6c -50 7k9o -3c 3vyc -50 7cho -3c 3vyc -50 7cho -3c 3vyc -50 7cho -3c 3vyc -50 7zto -3c 38mc -50"
  ],
  [
   "america/scoresbysund",
   "-1o bnnto 0 6p40 -1o 4r40 0 6hc0 -1o 4r40 0 6hc0 -1o 4r40 0 6p40 -1o 4jc0 0 6p40 -1o 4jc0 0 6p40 -1o 4r40 0 6hc0 -1o 4r40 0 6hc0 -1o 4r40 0 6hc0 -1o 4r40 0 6p40 -1o 4jc0 0 6p40 -1o 4jc0 0 6p40 -1o 4r40 0 6hc0 -1o 4r40 0 6hc0 -1o 4r40 0 6p40 -1o 4jc0 0 6p40 -1o 4jc0 0 6p40 -1o b8g0 -3c 4r40 -1o 6hc0 -3c 4r40 -1o 6hc0 -3c 4r40 -1o 6p40 -3c 4jc0 -1o 6p40 -3c 4jc0 -1o 6p40 -3c 4r40 -1o 6hc0 -3c 4r40 -1o 6hc0 -3c 4r40 -1o 6p40 -3c 4jc0 -1o 6p40 -3c 4jc0 -1o 6p40 -3c 4jc0 -1o 6p40 -3c 4r40 -1o 6hc0 -3c 4r40 -1o 6hc0 -3c 4r40 -1o 6p40 -3c 4jc0 -1o 6p40 -3c 4jc0 -1o 6p40 -3c 4r40 -1o 6hc0 -3c 4r40 -1o 6hc0 -3c 4r40 -1o 6hc0 -3c 4r40 -1o 6p40 -3c 4jc0 -1o 6p40 -3c"
  ],
  [
   "america/st_johns canada/newfoundland",
   "-5u bn8dv -46 7cec -5u 3w1o -46 7cec -5u 3w1o -46 7cec -5u 43to -46 7cec -5u 3w1o -46 7chn -5u 3w1o -46 7cec -5u 3w1o -46 7cec -5u 3w1o -46 7cec -5u 3w1o -46 7cec -5u 43to -46 7cec -5u 3w1o -46 7cec -5u 3w1o -46 7cec -5u 3w1o -46 7cec -5u 3w1o -46 7cec -5u 43to -46 7cec -5u 3w1o -46 7cec -5u 3w1o -46 7cec -5u 3w1o -46 7cec -5u 3w1o -46 7cec -5u 3w1o -46 7cec -5u 43to -46 7cec -5u 3w1o -46 7cec -5u 3w1o -46 7cec -5u 3w1o -46 7cec -5u 3w1o -46 7cec -5u 43to -46 7cec -5u 3w1o -46 7cec -5u 3w1o -46 7cec -5u 3w1o -46 7cec -5u 3w1o -46 7cec -5u 3w1o -46 7cec -5u 43to -46 7cec -5u 3w1o -46 7cec -5u 3w1o -46 7cec -5u 3w1o -46 7cec -5u 3w1o -46 7cec -5u 3w1o -46 7cec -5u 43to -46 7cec -5u 3w1o -46 7cec -5u"
  ],
  [
   "america/vancouver canada/pacific",
   "-dc bn8oo -bo 7cec -dc 3w1o -bo 7cec -dc 3w1o -bo 7cec -dc 43to -bo 7cec -dc 3w1o -bo 7cec -dc 3w1o -bo 7cec -dc 3w1o -bo 7cec -dc 3w1o -bo 7cec -dc 3w1o -bo 7cec -dc 43to -bo 7cec -dc 3w1o -bo 7cec -dc 3w1o -bo 7cec -dc 3w1o -bo 7cec -dc 3w1o -bo 7cec -dc 43to -bo 7cec -dc 3w1o -bo 7cec -dc 3w1o -bo 7cec -dc 3w1o -bo 7cec -dc 3w1o -bo 7cec -dc 3w1o -bo"
  ],
  [
   "antarctica/casey",
   "dc cglq0 ic 4970 dc il10 ic 3lyc dc 1glac ic fl5o dc 6hh0 ic 4ypc dc 67h0 ic 4t70 dc 6hc1 ic 4yqz dc 69p1 ic 4yqz dc 69p1 ic 4vjz dc"
  ],
  [
   "antarctica/davis",
   "bo cglro 8c 4g1o bo ie6c 8c 3m1o bo"
  ],
  [
   "antarctica/dumontdurville australia/brisbane australia/lindeman australia/queensland etc/gmt-10 pacific/chuuk pacific/guam pacific/port_moresby pacific/saipan pacific/truk pacific/yap",
   "go"
  ],
  [
   "antarctica/macquarie",
   "ic bnneo go 61s0 ic 5m80 go 5m80 ic 5m80 go 5m80 ic guo0 go 5m80 ic 5m80 go 5u00 ic 5m80 go 5m80 ic 5m80 go 5m80 ic 5m80 go 5m80 ic 5m80 go 5m80 ic 5m80 go 5m80 ic 5m80 go 5u00 ic 5m80 go 5m80 ic 5m80 go 5m80 ic 5m80 go 5m80 ic 5m80 go 5m80 ic 5m80 go 5m80 ic 5u00 go 5m80 ic 5m80 go 5m80 ic 5m80 go 5m80 ic 5m80 go 5m80 ic 5m80 go 5m80 ic 5m80 go 5u00 ic 5m80 go 5m80 ic 5m80 go 5m80 ic 5m80 go 5m80 ic 5m80 go 5m80 ic 5m80 go 5m80 ic 5m80 go 5u00 ic 5m80 go 5m80 ic 5m80 go 5m80 ic 5m80 go 5m80 ic 5m80 go 5m80 ic 5m80 go 5u00 ic 5m80 go 5m80 ic 5m80 go 5m80 ic 5m80 go 5m80 ic 5m80 go 5m80 ic 5m80 go 5m80 ic"
  ],
  [
   "antarctica/mawson",
   "a0 cgltc 8c"
  ],
  [
   "antarctica/mcmurdo antarctica/south_pole nz pacific/auckland",
   "lo bnfjc k0 61s0 lo 5u00 k0 5eg0 lo 5u00 k0 5eg0 lo 5u00 k0 5eg0 lo 5u00 k0 5eg0 lo 5u00 k0 5m80 lo 5u00 k0 5eg0 lo 5u00 k0 5eg0 lo 5u00 k0 5eg0 lo 5u00 k0 5eg0 lo 5u00 k0 5eg0 lo 5u00 k0 5m80 lo 5u00 k0 5eg0 lo 5u00 k0 5eg0 lo 5u00 k0 5eg0 lo 5u00 k0 5eg0 lo 5u00 k0 5eg0 lo 61s0 k0 5eg0 lo 5u00 k0 5eg0 lo 5u00 k0 5eg0 lo 5u00 k0 5eg0 lo 5u00 k0 5eg0 lo 5u00 k0 5m80 lo 5u00 k0 5eg0 lo 5u00 k0 5eg0 lo 5u00 k0 5eg0 lo 5u00 k0 5eg0 lo 5u00 k0 5eg0 lo 5u00 k0 5m80 lo 5u00 k0 5eg0 lo 5u00 k0 5eg0 lo 5u00 k0 5eg0 lo 5u00 k0 5eg0 lo 5u00 k0 5m80 lo 5u00 k0 5eg0 lo 5u00 k0 5eg0 lo 5u00 k0 5eg0 lo 5u00 k0 5eg0 lo 5u00 k0 5eg0 lo"
  ],
  [
   "antarctica/troll",
   "0 bnnto 3c 6p40 0 4r40 3c 6hc0 0 4r40 3c 6hc0 0 4r40 3c 6p40 0 4jc0 3c 6p40 0 4jc0 3c 6p40 0 4r40 3c 6hc0 0 4r40 3c 6hc0 0 4r40 3c 6hc0 0 4r40 3c 6p40 0 4jc0 3c 6p40 0 4jc0 3c 6p40 0 4r40 3c 6hc0 0 4r40 3c 6hc0 0 4r40 3c 6p40 0 4jc0 3c 6p40 0 4jc0 3c 6p40 0 4r40 3c 6hc0 0 4r40 3c 6hc0 0 4r40 3c 6hc0 0 4r40 3c 6p40 0 4jc0 3c 6p40 0 4jc0 3c 6p40 0 4r40 3c 6hc0 0 4r40 3c 6hc0 0 4r40 3c 6p40 0 4jc0 3c 6p40 0 4jc0 3c 6p40 0 4jc0 3c 6p40 0 4r40 3c 6hc0 0 4r40 3c 6hc0 0 4r40 3c 6p40 0 4jc0 3c 6p40 0 4jc0 3c 6p40 0 4r40 3c 6hc0 0 4r40 3c 6hc0 0 4r40 3c 6hc0 0 4r40 3c 6p40 0 4jc0 3c 6p40 0"
  ],
  [
   "antarctica/vostok",
   "bo gwano 8c"
  ],
  [
   "asia/almaty asia/qostanay",
   "a0 gyku0 8c"
  ],
  [
   "asia/amman",
   "3c bnt8o 50 6hc0 3c 4r40 50 6p40 3c 4jc0 50 6p40 3c 4jc0 50 6p40 3c 4r40 50 6hc0 3c 4r40 50 jfyc 3c 30xo 50 6p40 3c 4jc0 50 6p40 3c 4r40 50 6hc0 3c 4r40 50 6hc0 3c 4r40 50 6hc0 3c 4r40 50 6hc0 3c 4r40 50 6p40 3c 4jc0 50 6p40 3c 3o80 50"
  ],
  [
   "asia/anadyr asia/kamchatka",
   "k0 bnnbc lo 6p40 k0 4r40 lo 6hc0 k0 4r40 lo 6hc0 k0 bg9o ic 4jc0 k0"
  ],
  [
   "asia/aqtau asia/aqtobe asia/ashgabat asia/ashkhabad asia/atyrau asia/dushanbe asia/oral asia/samarkand asia/tashkent etc/gmt-5 indian/kerguelen indian/maldives",
   "8c"
  ],
  [
   "asia/baghdad",
   "50 bnvk0 6o 5nc0 50"
  ],
  [
   "asia/baku",
   "6o bnns0 8c 6p40 6o 4r40 8c 6hc0 6o 4r40 8c 6hc0 6o 4r40 8c 6p40 6o 4jc0 8c 6p40 6o 4jc0 8c 6p40 6o 4r40 8c 6hc0 6o 4r40 8c 6hc0 6o 4r40 8c 6hc0 6o"
  ],
  [
   "asia/bangkok asia/ho_chi_minh asia/jakarta asia/phnom_penh asia/pontianak asia/saigon asia/vientiane etc/gmt-7 indian/christmas",
   "bo"
  ],
  [
   "asia/barnaul",
   "a0 bnnlc bo 6p40 a0 4r40 bo 6hc0 a0 4r40 bo 6hc0 a0 4r40 bo 6p40 a0 4jc0 bo 14eec a0 fzlo bo"
  ],
  [
   "asia/beirut",
   "3c bnnoo 50 6p2c 3c 4r5o 50 6hac 3c 4r5o 50 6hac 3c 4r5o 50 6p2c 3c 4jdo 50 6p2c 3c 4jdo 50 6p2c 3c 4r5o 50 6hac 3c 4r5o 50 6hac 3c 4r5o 50 6hac 3c 4r5o 50 6p2c 3c 4jdo 50 6p2c 3c 4jdo 50 6p2c 3c 4r5o 50 6hac 3c 4r5o 50 6hac 3c 4r5o 50 6p2c 3c 4jdo 50 6p2c 3c 4jdo 50 6p2c 3c 4r5o 50 6hac 3c 4r5o 50 6hac 3c 4r5o 50 6hac 3c 4r5o 50 6p2c 3c 4jdo 50 6p2c 3c 4jdo 50 6p2c 3c 4r5o 50 6hac 3c 4r5o 50 6hac 3c 4r5o 50 6p2c 3c 4jdo 50 6p2c 3c 4jdo 50 6p2c 3c 4jdo 50 6p2c 3c 4r5o 50 6hac 3c 4r5o 50 6hac 3c 4r5o 50 6p2c 3c 4jdo 50 6p2c 3c 4jdo 50 6p2c 3c 4r5o 50 6hac 3c 4r5o 50 6hac 3c 4r5o 50 6hac 3c 4r5o 50 6p2c 3c 4jdo 50 6p2c 3c"
  ],
  [
   "asia/bishkek asia/kashgar asia/thimbu asia/thimphu asia/urumqi etc/gmt-6 indian/chagos",
   "a0"
  ],
  [
   "asia/brunei asia/chongqing asia/chungking asia/harbin asia/hong_kong asia/kuala_lumpur asia/kuching asia/macao asia/macau asia/makassar asia/manila asia/shanghai asia/singapore asia/taipei asia/ujung_pandang etc/gmt-8 hongkong prc roc singapore",
   "dc"
  ],
  [
   "asia/calcutta asia/colombo asia/kolkata",
   "96"
  ],
  [
   "asia/chita",
   "f0 bnngc go 6p40 f0 4r40 go 6hc0 f0 4r40 go 6hc0 f0 4r40 go 6p40 f0 4jc0 go 14eec dc fznc f0"
  ],
  [
   "asia/choibalsan asia/ulaanbaatar asia/ulan_bator",
   "dc e5xi0 f0 5m30 dc 5md0 f0 5m30 dc"
  ],
  [
   "asia/dacca asia/dhaka",
   "a0 ccwcc bo 60o0 a0"
  ],
  [
   "asia/damascus",
   "3c bnt8o 50 6p2c 3c 4r5o 50 6iec 3c 4i9o 50 6p2c 3c 4r5o 50 6hac 3c 4r5o 50 6hac 3c 4r5o 50 6hac 3c 4r5o 50 6hac 3c 4r5o 50 6p2c 3c 4jdo 50 6p2c 3c 4jdo 50 6p2c 3c 4r5o 50 6hac 3c 4r5o 50 6hac 3c 4r5o 50 6hac 3c 4r5o 50 6p2c 3c 4jdo 50 6p2c 3c 4jdo 50"
  ],
  [
   "asia/dili asia/jayapura asia/seoul asia/tokyo etc/gmt-9 japan pacific/palau rok",
   "f0"
  ],
  [
   "asia/dubai asia/muscat asia/tbilisi etc/gmt-4 indian/mahe indian/reunion",
   "6o"
  ],
  [
   "asia/famagusta",
   "3c bnnto 50 6p40 3c 4r40 50 6hc0 3c 4r40 50 6hc0 3c 4r40 50 6p40 3c 4jc0 50 6p40 3c 4jc0 50 6p40 3c 4r40 50 6hc0 3c 4r40 50 6hc0 3c 4r40 50 6hc0 3c 4r40 50 hxk0 3c 4jc0 50 6p40 3c 4r40 50 6hc0 3c 4r40 50 6hc0 3c 4r40 50 6p40 3c 4jc0 50 6p40 3c 4jc0 50 6p40 3c 4r40 50 6hc0 3c 4r40 50 6hc0 3c 4r40 50 6hc0 3c 4r40 50 6p40 3c 4jc0 50 6p40 3c 4jc0 50 6p40 3c 4r40 50 6hc0 3c 4r40 50 6hc0 3c 4r40 50 6p40 3c 4jc0 50 6p40 3c 4jc0 50 6p40 3c 4jc0 50 6p40 3c 4r40 50 6hc0 3c 4r40 50 6hc0 3c 4r40 50 6p40 3c 4jc0 50 6p40 3c 4jc0 50 6p40 3c 4r40 50 6hc0 3c 4r40 50 6hc0 3c 4r40 50 6hc0 3c 4r40 50 6p40 3c 4jc0 50 6p40 3c"
  ],
  [
   "asia/gaza",
   "3c bnvgo 50 53do 3c 62uc 50 4r2c 3c 6hdo 50 4yw0 3c 6ao1 50 486b 3c 76xp 50 3rib 3c 7gxo 50 5eg0 3c 5u00 50 5m6c 3c 5m9o 50 6hac 3c 4s9o 50 6g80 3c 4s9o 50 6p2c 3c 4jdo 50 6p2c 3c 4jdo 50 6p2c 3c 4q00 50 6iec 3c 4r5o 50 6hc0 3c 4r40 50 6o00 3c 4lk0 50 6o1o 3c 5m9o 50 5m6c 3c 5eho 50 5tyc 3c 56po 50 61qc 3c 4r5o 50 6hac 3c 4r5o 50 6p2c 3c 4jdo 50 6p2c 3c 4jdo 50 6p2c 3c 4r5o 50 6hac 3c 4r5o 50 6hac 3c 4r5o 50 6p2c 3c 4jdo 50 6p2c 3c 4jdo 50 6p2c 3c 4jdo 50 6p2c 3c 4r5o 50 69ic 3c 4yxo 50 61qc 3c 56po 50 5m6c 3c 5m9o 50 5eec 3c 5u1o 50 4yuc 3c 1iho 50 7qc 3c 4r5o 50 4jac 3c 1apo 50 nac 3c 4r5o 50 4bic 3c 1apo 50 v2c 3c 4r5o 50 3vyc 3c 1iho 50 12uc 3c 4r5o 50 3o6c 3c 1apo 50 1q6c 3c 4jdo 50 3gec 3c 1apo 50 1xyc 3c"
  ],
  [
   "asia/hebron",
   "3c bnvgo 50 53do 3c 62uc 50 4uec 3c 6e1o 50 4yw0 3c 69k0 50 49ac 3c 76xp 50 3rib 3c w9o 50 yec 3c 5m9o 50 5eg0 3c 5u00 50 5m6c 3c 5m9o 50 6hac 3c 4s9o 50 6g80 3c 4s9o 50 6p2c 3c 4jdo 50 6p2c 3c 4jdo 50 6p2c 3c 4q00 50 6iec 3c 4r5o 50 6hc0 3c 4r40 50 6o00 3c 4lk0 50 6o1o 3c 5m9o 50 5m6c 3c 5eho 50 5tyc 3c 56po 50 61qc 3c 4r5o 50 6hac 3c 4r5o 50 6p2c 3c 4jdo 50 6p2c 3c 4jdo 50 6p2c 3c 4r5o 50 6hac 3c 4r5o 50 6hac 3c 4r5o 50 6p2c 3c 4jdo 50 6p2c 3c 4jdo 50 6p2c 3c 4jdo 50 6p2c 3c 4r5o 50 69ic 3c 4yxo 50 61qc 3c 56po 50 5m6c 3c 5m9o 50 5eec 3c 5u1o 50 4yuc 3c 1iho 50 7qc 3c 4r5o 50 4jac 3c 1apo 50 nac 3c 4r5o 50 4bic 3c 1apo 50 v2c 3c 4r5o 50 3vyc 3c 1iho 50 12uc 3c 4r5o 50 3o6c 3c 1apo 50 1q6c 3c 4jdo 50 3gec 3c 1apo 50 1xyc 3c"
  ],
  [
   "asia/hovd",
   "bo e5xjo dc 5m30 bo 5md0 dc 5m30 bo"
  ],
  [
   "asia/irkutsk",
   "dc bnni0 f0 6p40 dc 4r40 f0 6hc0 dc 4r40 f0 6hc0 dc 4r40 f0 6p40 dc 4jc0 f0 14eec dc"
  ],
  [
   "asia/istanbul europe/istanbul turkey",
   "3c bnnto 50 6p40 3c 4r40 50 6hc0 3c 4r40 50 6hc0 3c 4r40 50 6p40 3c 4kg0 50 6o00 3c 4jc0 50 6p40 3c 4r40 50 6hc0 3c 4s80 50 6g80 3c 4r40 50 6ww0 3c 4bk0 50"
  ],
  [
   "asia/jerusalem asia/tel_aviv israel",
   "3c bntc0 50 58uc 3c 5zlo 50 5w6c 3c 5c9o 50 5oec 3c 5k1o 50 58uc 3c 67do 50 5oec 3c 5k1o 50 5gmc 3c 5rto 50 6jic 3c 4oxo 50 6jic 3c 4oxo 50 6jic 3c 4oxo 50 6rac 3c 4h5o 50 6rac 3c 4h5o 50 6rac 3c 4oxo 50 6jic 3c 4oxo 50 6jic 3c 4oxo 50 6rac 3c 4h5o 50 6rac 3c 4h5o 50 6rac 3c 4oxo 50 6jic 3c 4oxo 50 6jic 3c 4oxo 50 6jic 3c 4oxo 50 6rac 3c 4h5o 50 6rac 3c 4h5o 50 6rac 3c 4oxo 50 6jic 3c 4oxo 50 6jic 3c 4oxo 50 6rac 3c 4h5o 50 6rac 3c 4h5o 50 6rac 3c 4h5o 50 6rac 3c 4oxo 50 6jic 3c 4oxo 50 6jic 3c 4oxo 50 6rac 3c 4h5o 50 6rac 3c 4h5o 50 6rac 3c 4oxo 50 6jic 3c 4oxo 50 6jic 3c 4oxo 50 6jic 3c 4oxo 50 6rac 3c 4h5o 50 6rac 3c"
  ],
  [
   "asia/kabul",
   "7i"
  ],
  [
   "asia/karachi",
   "8c c11ro a0 4pyc 8c 53do a0 666c 8c"
  ],
  [
   "asia/kathmandu asia/katmandu",
   "9l"
  ],
  [
   "asia/khandyga",
   "go bnneo ic 6p40 go 4r40 ic 6hc0 go 4r40 ic 6hc0 go 4r40 ic 6p40 go 4jc0 ic 58r0 go z5p0 f0"
  ],
  [
   "asia/krasnoyarsk",
   "bo bnnjo dc 6p40 bo 4r40 dc 6hc0 bo 4r40 dc 6hc0 bo 4r40 dc 6p40 bo 4jc0 dc 14eec bo"
  ],
  [
   "asia/magadan",
   "ic bnnd0 k0 6p40 ic 4r40 k0 6hc0 ic 4r40 k0 6hc0 ic 4r40 k0 6p40 ic 4jc0 k0 14eec go gurc ic"
  ],
  [
   "asia/nicosia eet europe/athens europe/bucharest europe/helsinki europe/kiev europe/kyiv europe/mariehamn europe/nicosia europe/riga europe/sofia europe/tallinn europe/uzhgorod europe/vilnius europe/zaporozhye",
   "3c bnnto 50 6p40 3c 4r40 50 6hc0 3c 4r40 50 6hc0 3c 4r40 50 6p40 3c 4jc0 50 6p40 3c 4jc0 50 6p40 3c 4r40 50 6hc0 3c 4r40 50 6hc0 3c 4r40 50 6hc0 3c 4r40 50 6p40 3c 4jc0 50 6p40 3c 4jc0 50 6p40 3c 4r40 50 6hc0 3c 4r40 50 6hc0 3c 4r40 50 6p40 3c 4jc0 50 6p40 3c 4jc0 50 6p40 3c 4r40 50 6hc0 3c 4r40 50 6hc0 3c 4r40 50 6hc0 3c 4r40 50 6p40 3c 4jc0 50 6p40 3c 4jc0 50 6p40 3c 4r40 50 6hc0 3c 4r40 50 6hc0 3c 4r40 50 6p40 3c 4jc0 50 6p40 3c 4jc0 50 6p40 3c 4jc0 50 6p40 3c 4r40 50 6hc0 3c 4r40 50 6hc0 3c 4r40 50 6p40 3c 4jc0 50 6p40 3c 4jc0 50 6p40 3c 4r40 50 6hc0 3c 4r40 50 6hc0 3c 4r40 50 6hc0 3c 4r40 50 6p40 3c 4jc0 50 6p40 3c"
  ],
  [
   "asia/novokuznetsk",
   "bo bnnjo dc 6p40 bo 4r40 dc 6hc0 bo 4r40 dc 6hc0 bo bg9o a0 4jc0 bo"
  ],
  [
   "asia/novosibirsk",
   "a0 bnnlc bo 6p40 a0 4r40 bo 6hc0 a0 4r40 bo 6hc0 a0 4r40 bo 6p40 a0 4jc0 bo 14eec a0 jnto bo"
  ],
  [
   "asia/omsk",
   "a0 bnnlc bo 6p40 a0 4r40 bo 6hc0 a0 4r40 bo 6hc0 a0 4r40 bo 6p40 a0 4jc0 bo 14eec a0"
  ],
  [
   "asia/pyongyang",
   "f0 ea8x0 e6 uog0 f0"
  ],
  [
   "asia/qyzylorda",
   "a0 fc120 8c"
  ],
  [
   "asia/rangoon asia/yangon indian/cocos",
   "au"
  ],
  [
   "asia/sakhalin",
   "go bnneo ic 6p40 go 4r40 ic 6hc0 go 4r40 ic 6hc0 go 4r40 ic 6p40 go 4jc0 ic 14eec go fzlo ic"
  ],
  [
   "asia/srednekolymsk",
   "ic bnnd0 k0 6p40 ic 4r40 k0 6hc0 ic 4r40 k0 6hc0 ic 4r40 k0 6p40 ic 4jc0 k0 14eec ic"
  ],
  [
   "asia/tehran iran",
   "5u bytu6 7i 5oec 5u 5m9o 7i 5oec 5u 5l5o 7i 5oec 5u 5l5o 7i 5oec 5u 5l5o 7i 5oec 5u 5m9o 7i 5oec 5u 5l5o 7i 5oec 5u 5l5o 7i 5oec 5u 5l5o 7i 5oec 5u 5m9o 7i 5oec 5u 5l5o 7i 5oec 5u 5l5o 7i 5oec 5u 5l5o 7i 5oec 5u 5m9o 7i 5oec 5u 5l5o 7i 5oec 5u"
  ],
  [
   "asia/tomsk",
   "a0 bnnlc bo 6p40 a0 4r40 bo 6hc0 a0 4r40 bo 6hc0 a0 4r40 bo 6p40 a0 4jc0 bo 14eec a0 hxlo bo"
  ],
  [
   "asia/ust-nera",
   "ic bnnd0 k0 6p40 ic 4r40 k0 6hc0 ic 4r40 k0 6hc0 ic 4r40 k0 6p40 ic 4jc0 k0 58r0 ic z5p0 go"
  ],
  [
   "asia/vladivostok",
   "go bnneo ic 6p40 go 4r40 ic 6hc0 go 4r40 ic 6hc0 go 4r40 ic 6p40 go 4jc0 ic 14eec go"
  ],
  [
   "asia/yakutsk",
   "f0 bnngc go 6p40 f0 4r40 go 6hc0 f0 4r40 go 6hc0 f0 4r40 go 6p40 f0 4jc0 go 14eec f0"
  ],
  [
   "asia/yekaterinburg",
   "8c bnnn0 a0 6p40 8c 4r40 a0 6hc0 8c 4r40 a0 6hc0 8c 4r40 a0 6p40 8c 4jc0 a0 14eec 8c"
  ],
  [
   "asia/yerevan",
   "6o bnnoo 8c 6p40 6o 4r40 8c 6hc0 6o 4r40 8c 6hc0 6o 4r40 8c 6p40 6o 4jc0 8c 6p40 6o"
  ],
  [
   "atlantic/azores",
   "-1o bnnto 0 6p40 -1o 4r40 0 6hc0 -1o 4r40 0 6hc0 -1o 4r40 0 6p40 -1o 4jc0 0 6p40 -1o 4jc0 0 6p40 -1o 4r40 0 6hc0 -1o 4r40 0 6hc0 -1o 4r40 0 6hc0 -1o 4r40 0 6p40 -1o 4jc0 0 6p40 -1o 4jc0 0 6p40 -1o 4r40 0 6hc0 -1o 4r40 0 6hc0 -1o 4r40 0 6p40 -1o 4jc0 0 6p40 -1o 4jc0 0 6p40 -1o 4r40 0 6hc0 -1o 4r40 0 6hc0 -1o 4r40 0 6hc0 -1o 4r40 0 6p40 -1o 4jc0 0 6p40 -1o 4jc0 0 6p40 -1o 4r40 0 6hc0 -1o 4r40 0 6hc0 -1o 4r40 0 6p40 -1o 4jc0 0 6p40 -1o 4jc0 0 6p40 -1o 4jc0 0 6p40 -1o 4r40 0 6hc0 -1o 4r40 0 6hc0 -1o 4r40 0 6p40 -1o 4jc0 0 6p40 -1o 4jc0 0 6p40 -1o 4r40 0 6hc0 -1o 4r40 0 6hc0 -1o 4r40 0 6hc0 -1o 4r40 0 6p40 -1o 4jc0 0 6p40 -1o"
  ],
  [
   "atlantic/canary atlantic/faeroe atlantic/faroe atlantic/madeira eire europe/belfast europe/dublin europe/guernsey europe/isle_of_man europe/jersey europe/lisbon europe/london gb gb-eire portugal wet",
   "0 bnnto 1o 6p40 0 4r40 1o 6hc0 0 4r40 1o 6hc0 0 4r40 1o 6p40 0 4jc0 1o 6p40 0 4jc0 1o 6p40 0 4r40 1o 6hc0 0 4r40 1o 6hc0 0 4r40 1o 6hc0 0 4r40 1o 6p40 0 4jc0 1o 6p40 0 4jc0 1o 6p40 0 4r40 1o 6hc0 0 4r40 1o 6hc0 0 4r40 1o 6p40 0 4jc0 1o 6p40 0 4jc0 1o 6p40 0 4r40 1o 6hc0 0 4r40 1o 6hc0 0 4r40 1o 6hc0 0 4r40 1o 6p40 0 4jc0 1o 6p40 0 4jc0 1o 6p40 0 4r40 1o 6hc0 0 4r40 1o 6hc0 0 4r40 1o 6p40 0 4jc0 1o 6p40 0 4jc0 1o 6p40 0 4jc0 1o 6p40 0 4r40 1o 6hc0 0 4r40 1o 6hc0 0 4r40 1o 6p40 0 4jc0 1o 6p40 0 4jc0 1o 6p40 0 4r40 1o 6hc0 0 4r40 1o 6hc0 0 4r40 1o 6hc0 0 4r40 1o 6p40 0 4jc0 1o 6p40 0"
  ],
  [
   "atlantic/cape_verde etc/gmt+1",
   "-1o"
  ],
  [
   "atlantic/stanley",
   "-50 bobcc -6o 4blo -50 74mc -6o 4blo -50 6wuc -6o 4blo -50 6wuc -6o 4blo -50"
  ],
  [
   "australia/act australia/canberra australia/melbourne australia/nsw australia/sydney australia/victoria",
   "ic bnneo go 6p40 ic 4yw0 go 5m80 ic 5m80 go 5m80 ic 5m80 go 5m80 ic 5m80 go 5m80 ic 5m80 go 5u00 ic 5m80 go 5m80 ic 5m80 go 5m80 ic 5m80 go 5m80 ic 5m80 go 5m80 ic 5m80 go 5m80 ic 5m80 go 5u00 ic 5m80 go 5m80 ic 5m80 go 5m80 ic 5m80 go 5m80 ic 5m80 go 5m80 ic 5m80 go 5m80 ic 5u00 go 5m80 ic 5m80 go 5m80 ic 5m80 go 5m80 ic 5m80 go 5m80 ic 5m80 go 5m80 ic 5m80 go 5u00 ic 5m80 go 5m80 ic 5m80 go 5m80 ic 5m80 go 5m80 ic 5m80 go 5m80 ic 5m80 go 5m80 ic 5m80 go 5u00 ic 5m80 go 5m80 ic 5m80 go 5m80 ic 5m80 go 5m80 ic 5m80 go 5m80 ic 5m80 go 5u00 ic 5m80 go 5m80 ic 5m80 go 5m80 ic 5m80 go 5m80 ic 5m80 go 5m80 ic 5m80 go 5m80 ic"
  ],
  [
   "australia/adelaide australia/broken_hill australia/south australia/yancowinna",
   "hi bnnfi fu 6p40 hi 4yw0 fu 5m80 hi 5m80 fu 5m80 hi 5m80 fu 5m80 hi 5m80 fu 5m80 hi 5m80 fu 5u00 hi 5m80 fu 5m80 hi 5m80 fu 5m80 hi 5m80 fu 5m80 hi 5m80 fu 5m80 hi 5m80 fu 5m80 hi 5m80 fu 5u00 hi 5m80 fu 5m80 hi 5m80 fu 5m80 hi 5m80 fu 5m80 hi 5m80 fu 5m80 hi 5m80 fu 5m80 hi 5u00 fu 5m80 hi 5m80 fu 5m80 hi 5m80 fu 5m80 hi 5m80 fu 5m80 hi 5m80 fu 5m80 hi 5m80 fu 5u00 hi 5m80 fu 5m80 hi 5m80 fu 5m80 hi 5m80 fu 5m80 hi 5m80 fu 5m80 hi 5m80 fu 5m80 hi 5m80 fu 5u00 hi 5m80 fu 5m80 hi 5m80 fu 5m80 hi 5m80 fu 5m80 hi 5m80 fu 5m80 hi 5m80 fu 5u00 hi 5m80 fu 5m80 hi 5m80 fu 5m80 hi 5m80 fu 5m80 hi 5m80 fu 5m80 hi 5m80 fu 5m80 hi"
  ],
  [
   "australia/currie australia/hobart australia/tasmania",
   "ic bnneo go 61s0 ic 5m80 go 5m80 ic 5m80 go 5m80 ic 5m80 go 5m80 ic 5m80 go 5m80 ic 5m80 go 5u00 ic 5m80 go 5m80 ic 5m80 go 5m80 ic 5m80 go 5m80 ic 5m80 go 5m80 ic 5m80 go 5m80 ic 5m80 go 5u00 ic 5m80 go 5m80 ic 5m80 go 5m80 ic 5m80 go 5m80 ic 5m80 go 5m80 ic 5m80 go 5m80 ic 5u00 go 5m80 ic 5m80 go 5m80 ic 5m80 go 5m80 ic 5m80 go 5m80 ic 5m80 go 5m80 ic 5m80 go 5u00 ic 5m80 go 5m80 ic 5m80 go 5m80 ic 5m80 go 5m80 ic 5m80 go 5m80 ic 5m80 go 5m80 ic 5m80 go 5u00 ic 5m80 go 5m80 ic 5m80 go 5m80 ic 5m80 go 5m80 ic 5m80 go 5m80 ic 5m80 go 5u00 ic 5m80 go 5m80 ic 5m80 go 5m80 ic 5m80 go 5m80 ic 5m80 go 5m80 ic 5m80 go 5m80 ic"
  ],
  [
   "australia/darwin australia/north",
   "fu"
  ],
  [
   "australia/eucla",
   "g9 bnngr el 6p40 g9 4r40 el 6hc0 g9 4r40 el"
  ],
  [
   "australia/lhi australia/lord_howe",
   "ic bnnd0 hi 6p4u ic 4yv6 hi 5m8u ic 5m76 hi 5m8u ic 5m76 hi 5m8u ic 5m76 hi 5m8u ic 5m76 hi 5u0u ic 5m76 hi 5m8u ic 5m76 hi 5m8u ic 5m76 hi 5m8u ic 5m76 hi 5m8u ic 5m76 hi 5m8u ic 5m76 hi 5u0u ic 5m76 hi 5m8u ic 5m76 hi 5m8u ic 5m76 hi 5m8u ic 5m76 hi 5m8u ic 5m76 hi 5m8u ic 5tz6 hi 5m8u ic 5m76 hi 5m8u ic 5m76 hi 5m8u ic 5m76 hi 5m8u ic 5m76 hi 5m8u ic 5m76 hi 5u0u ic 5m76 hi 5m8u ic 5m76 hi 5m8u ic 5m76 hi 5m8u ic 5m76 hi 5m8u ic 5m76 hi 5m8u ic 5m76 hi 5u0u ic 5m76 hi 5m8u ic 5m76 hi 5m8u ic 5m76 hi 5m8u ic 5m76 hi 5m8u ic 5m76 hi 5u0u ic 5m76 hi 5m8u ic 5m76 hi 5m8u ic 5m76 hi 5m8u ic 5m76 hi 5m8u ic 5m76 hi 5m8u ic"
  ],
  [
   "australia/perth australia/west",
   "f0 bnni0 dc 6p40 f0 4r40 dc 6hc0 f0 4r40 dc"
  ],
  [
   "chile/easterisland pacific/easter",
   "-8c bn8d0 -a0 6p5o -8c 56mc -a0 61to -8c 4r2c -a0 6hdo -8c 5eec -a0 5u1o -8c 6hac -a0 38po -8c 7ryc -a0 3w1o -8c 7cec -a0 43to -8c 74mc -a0 43to -8c j0ec -a0 2t5o -8c 8fac -a0 2t5o -8c 8fac -a0 2t5o -8c 7cec -a0 4r5o -8c 6hac -a0 4r5o -8c 6hac -a0 4r5o -8c 6hac -a0 4yxo -8c 69ic -a0 4r5o -8c 6p2c -a0 4r5o -8c 6hac -a0 4r5o -8c 6hac -a0 4r5o -8c 6hac -a0 4r5o -8c 6hac -a0 4r5o -8c 6p2c -a0 4jdo -8c 6p2c -a0 4r5o -8c 6hac -a0 4r5o -8c 6hac -a0 4r5o -8c 6hac -a0 4r5o -8c 6hac -a0 4r5o -8c 6p2c -a0 4jdo -8c 6p2c -a0 4r5o -8c 6hac -a0 4r5o -8c 6hac -a0 4r5o -8c 6hac -a0 4r5o -8c 6p2c -a0 4jdo -8c 6p2c -a0 4r5o -8c 6hac -a0 4r5o -8c 6hac -a0 4r5o -8c 6hac -a0 4r5o -8c 6hac -a0 4r5o -8c"
  ],
  [
   "etc/gmt+10 hst pacific/honolulu pacific/johnston pacific/rarotonga pacific/tahiti us/hawaii",
   "-go"
  ],
  [
   "etc/gmt+11 pacific/midway pacific/niue pacific/pago_pago pacific/samoa us/samoa",
   "-ic"
  ],
  [
   "etc/gmt+12",
   "-k0"
  ],
  [
   "etc/gmt+8 pacific/pitcairn",
   "-dc"
  ],
  [
   "etc/gmt+9 pacific/gambier",
   "-f0"
  ],
  [
   "etc/gmt-11 pacific/efate pacific/guadalcanal pacific/kosrae pacific/noumea pacific/pohnpei pacific/ponape",
   "ic"
  ],
  [
   "etc/gmt-12 kwajalein pacific/funafuti pacific/kwajalein pacific/majuro pacific/nauru pacific/tarawa pacific/wake pacific/wallis",
   "k0"
  ],
  [
   "etc/gmt-13 pacific/enderbury pacific/kanton",
   "lo"
  ],
  [
   "etc/gmt-14 pacific/kiritimati",
   "nc"
  ],
  [
   "europe/astrakhan europe/ulyanovsk",
   "50 bnnqc 6o 6p40 50 4r40 6o 6hc0 50 4r40 6o 6hc0 50 4r40 6o 6p40 50 4jc0 6o 14eec 50 fzlo 6o"
  ],
  [
   "europe/chisinau europe/tiraspol",
   "3c bnns0 50 6p40 3c 4r40 50 6hc0 3c 4r40 50 6hc0 3c 4r40 50 6p40 3c 4jc0 50 6p40 3c 4jc0 50 6p40 3c 4r40 50 6hc0 3c 4r40 50 6hc0 3c 4r40 50 6hc0 3c 4r40 50 6p40 3c 4jc0 50 6p40 3c 4jc0 50 6p40 3c 4r40 50 6hc0 3c 4r40 50 6hc0 3c 4r40 50 6p40 3c 4jdo 50 6p40 3c 4jc0 50 6p40 3c 4r40 50 6hc0 3c 4r40 50 6hc0 3c 4r40 50 6hc0 3c 4r40 50 6p40 3c 4jc0 50 6p40 3c 4jc0 50 6p40 3c 4r40 50 6hc0 3c 4r40 50 6hc0 3c 4r40 50 6p40 3c 4jc0 50 6p40 3c 4jc0 50 6p40 3c 4jc0 50 6p40 3c 4r40 50 6hc0 3c 4r40 50 6hc0 3c 4r40 50 6p40 3c 4jc0 50 6p40 3c 4jc0 50 6p40 3c 4r40 50 6hc0 3c 4r40 50 6hc0 3c 4r40 50 6hc0 3c 4r40 50 6p40 3c 4jc0 50 6p40 3c"
  ],
  [
   "europe/kaliningrad",
   "3c bnns0 50 6p40 3c 4r40 50 6hc0 3c 4r40 50 6hc0 3c 4r40 50 6p40 3c 4jc0 50 14eec 3c"
  ],
  [
   "europe/kirov europe/moscow w-su",
   "50 bnnqc 6o 6p40 50 4r40 6o 6hc0 50 4r40 6o 6hc0 50 4r40 6o 6p40 50 4jc0 6o 14eec 50"
  ],
  [
   "europe/minsk",
   "3c bnns0 50 6p40 3c 4r40 50 6hc0 3c 4r40 50 6hc0 3c 4r40 50 6p40 3c 4jc0 50"
  ],
  [
   "europe/samara",
   "6o bnnoo 8c 6p40 6o 4r40 8c 6hc0 6o 4r40 8c 6hc0 6o bg9o 50 4jc0 6o"
  ],
  [
   "europe/saratov",
   "50 bnnqc 6o 6p40 50 4r40 6o 6hc0 50 4r40 6o 6hc0 50 4r40 6o 6p40 50 4jc0 6o 14eec 50 nrlo 6o"
  ],
  [
   "europe/simferopol",
   "3c bnnto 50 6p40 3c 4r40 50 6hc0 3c 4r40 50 6hc0 3c 4r40 50 6p40 3c 4jc0 50 6p40 3c 4jc0 50 6p40 3c 4r40 50 6hc0 3c 4r2c 6o 6h8o 50"
  ],
  [
   "europe/volgograd",
   "50 bnnqc 6o 6p40 50 4r40 6o 6hc0 50 4r40 6o 6hc0 50 4r40 6o 6p40 50 4jc0 6o 14eec 50 195lo 6o oeuc 50"
  ],
  [
   "indian/mauritius",
   "6o c5l8o 8c 4r2c 6o"
  ],
  [
   "nz-chat pacific/chatham",
   "mx bnfjc l9 61s0 mx 5u00 l9 5eg0 mx 5u00 l9 5eg0 mx 5u00 l9 5eg0 mx 5u00 l9 5eg0 mx 5u00 l9 5m80 mx 5u00 l9 5eg0 mx 5u00 l9 5eg0 mx 5u00 l9 5eg0 mx 5u00 l9 5eg0 mx 5u00 l9 5eg0 mx 5u00 l9 5m80 mx 5u00 l9 5eg0 mx 5u00 l9 5eg0 mx 5u00 l9 5eg0 mx 5u00 l9 5eg0 mx 5u00 l9 5eg0 mx 61s0 l9 5eg0 mx 5u00 l9 5eg0 mx 5u00 l9 5eg0 mx 5u00 l9 5eg0 mx 5u00 l9 5eg0 mx 5u00 l9 5m80 mx 5u00 l9 5eg0 mx 5u00 l9 5eg0 mx 5u00 l9 5eg0 mx 5u00 l9 5eg0 mx 5u00 l9 5eg0 mx 5u00 l9 5m80 mx 5u00 l9 5eg0 mx 5u00 l9 5eg0 mx 5u00 l9 5eg0 mx 5u00 l9 5eg0 mx 5u00 l9 5m80 mx 5u00 l9 5eg0 mx 5u00 l9 5eg0 mx 5u00 l9 5eg0 mx 5u00 l9 5eg0 mx 5u00 l9 5eg0 mx"
  ],
  [
   "pacific/apia",
   "-ic cr7mc -go 5t10 -ic 5eg0 -go 2zlc nc 2ueo lo 5m80 nc 5u00 lo 5eg0 nc 5u00 lo 5eg0 nc 5u00 lo 5eg0 nc 5u00 lo 5eg0 nc 5u00 lo 5eg0 nc 5u00 lo 5m80 nc 5u00 lo 5eg0 nc 5u00 lo 5eg0 nc 5u00 lo"
  ],
  [
   "pacific/bougainville",
   "go e35eo ic"
  ],
  [
   "pacific/fakaofo",
   "-ic d5eqc lo"
  ],
  [
   "pacific/fiji",
   "k0 chw7c lo 3o80 k0 6hc0 lo 43s0 k0 74o0 lo 2t40 k0 8fc0 lo 2t40 k0 8n40 lo 2lac k0 8uxo lo 2dk0 k0 8uw0 lo 2dk0 k0 92o0 lo 25s0 k0 92o0 lo 25s0 k0 92o0 lo 25s0 k0 9ag0 lo 1y00 k0 al40 lo v40 k0"
  ],
  [
   "pacific/marquesas",
   "-fu"
  ],
  [
   "pacific/norfolk",
   "j6 ebsg6 ic 195ku k0 5m80 ic 5m80 k0 5m80 ic 5m80 k0 5m80 ic 5m80 k0 5m80 ic 5m80 k0 5u00 ic 5m80 k0 5m80 ic 5m80 k0 5m80 ic 5m80 k0 5m80 ic 5m80 k0 5m80 ic 5m80 k0 5m80 ic 5u00 k0 5m80 ic 5m80 k0 5m80 ic 5m80 k0 5m80 ic 5m80 k0 5m80 ic 5m80 k0 5m80 ic 5m80 k0 5m80 ic 5u00 k0 5m80 ic 5m80 k0 5m80 ic 5m80 k0 5m80 ic 5m80 k0 5m80 ic 5m80 k0 5m80 ic 5u00 k0 5m80 ic 5m80 k0 5m80 ic 5m80 k0 5m80 ic 5m80 k0 5m80 ic 5m80 k0 5m80 ic 5m80 k0"
  ],
  [
   "pacific/tongatapu",
   "lo eo3po nc 25s0 lo"
  ]
 ]
};
