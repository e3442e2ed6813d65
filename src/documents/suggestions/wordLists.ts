/** Common names that are no everyday word, and so are names with or without a capital. */
export const PERSONAL_NAMES = `
  abdullah abdurrahman adem adnan ahmet ali alper alperen arif arzu asiye asuman atilla aycan ayfer aygül ayhan
  aykut ayla aylin aynur aysel aysun ayşe ayşegül ayten azra bahadır bahattin banu batuhan bedriye bekir belgin berat
  berk berkay berna betül beyza bilal birgül birol buket burak burcu burhan buse bülent büşra cafer cahit canan caner
  cansu celal cem cemal cemil cemile cengiz cenk ceren cevdet ceyda cihan coşkun cüneyt çiğdem davut derya didem dilara
  dilek doğukan döndü durmuş dursun duygu ebru ece ecrin eda efe ekrem elif emel emine emirhan emrah emre enes engin
  enver ercan erdal erdem eren erhan erkan erol ersin ertan ertuğrul esin esma esra eymen eyüp ezgi fadime fahri faruk
  fatih fatma fazıl fehmi ferdi ferhat feride ferit fethi fevzi feyza fırat figen fikret filiz fuat funda furkan galip
  gamze gizem gökçe gökhan gönül gözde gülay gülcan güler gülsüm gülşah gülşen gülten gürkan habibe hacer hacı hakan
  halil halime halit haluk hamdi hamit hamza handan hande hanife harun hasan hatice havva haydar hayrettin hayriye
  hikmet hilal hilmi hülya hüseyin ibrahim idris ihsan ilhan ilker ilknur ilyas irem irfan isa ismail ismet izzet kaan
  kadir kadriye kamil kazım kemal kenan kerem kerim kezban koray kübra levent leyla lütfi mahmut mehmet mehtap melek
  melih melike melis meltem mert merve meryem mesut mevlüt muammer muhammed muhammet muharrem muhsin murat musa mustafa
  muzaffer müge münevver naci naciye nail nazan nazım nazife nazlı nazmiye nebahat necati necdet necla necmettin nedim
  neriman nermin neslihan nesrin nevin nevzat nihal nihat nilgün nilüfer niyazi nuran nuray nurcan nurettin nurgül nuri
  nuriye nurten oğuz oğuzhan okan oktay onur orhan osman ozan ömer özcan özge özkan özlem perihan pelin pınar rabia
  rahime ramazan rasim recep remzi resul rıdvan rıfat rukiye saadet sabri sabriye sadık safiye sait salih saliha salim
  samet sami saniye seda sedat seher selahattin selami selçuk selim selin selma sema semih semra sena serap sercan serdar
  serhat serkan serpil sevda sevgi sevil sevim sezai sibel sinan sinem soner songül suat sultan suna suzan süleyman
  sümeyye şaban şahin şenay şengül şenol şerafettin şerife şevket şeyma şule şükran şükrü taha tahir tahsin tamer taner
  tarık tayfun tevfik tolga tuba tuğba tuğçe tuncay turan turgay turgut tülay türkan ufuk uğur ümit ümran vedat veysel
  volkan yakup yasemin yasin yavuz yeliz yeşim yunus yusuf yücel zafer zehra zekeriya zeki zekiye zeliha zeynep ziya
  aksoy aktaş akyol altıntaş arslan aslan avcı aydemir aydoğan bozkurt çakır çetin demirci demirel demirtaş erdoğan
  ertürk gündoğdu güngör kaplan karaca karakaya karakuş karataş kaya kılıç korkmaz özçelik özdemir özer öztürk polat
  şimşek tekin ünal yalçın yıldırım yıldız yılmaz`;

/** Common names that are words too, and so are names only where they are written or introduced as one. */
export const WORD_NAMES = `
  acar akın altın arda ateş aydın barış başak bayram bulut can cuma çelik çiçek demir deniz devrim doğan doğru duran emin gül
  güneş güven ışık kara koç kurt metin nur savaş şen taş temel toprak türk umut yağmur yaşar yeter yiğit yüksel`;

/** The provinces, but for those that are also words. */
export const PLACE_NAMES = `
  adana adıyaman afyon afyonkarahisar aksaray amasya ankara antalya antep ardahan artvin balıkesir bartın batman bayburt
  bilecik bingöl bitlis burdur bursa çanakkale çankırı çorum denizli diyarbakır düzce edirne elazığ erzincan erzurum
  eskişehir gaziantep giresun gümüşhane hakkari hatay ığdır ısparta istanbul izmir izmit kahramanmaraş karabük karaman
  kastamonu kayseri kırıkkale kırklareli kırşehir kocaeli konya kütahya malatya manisa maraş mardin mersin muğla
  nevşehir niğde osmaniye rize sakarya samsun siirt sinop sivas şanlıurfa şırnak tekirdağ trabzon tunceli urfa yalova
  yozgat zonguldak`;

/** Words that name nobody even in a party's name or address, and that the bundled clauses may happen not to use. */
export const FORMAL_WORDS = `
  pazartesi salı çarşamba perşembe cuma cumartesi pazar bayram bayramı
  av dr sayın bay bayan bey hanım efendi usta başvurucu başvuran davacı davalı
  türkiye cumhuriyet cumhuriyeti merkez yargıtay danıştay anayasa asliye bölge adliye resmi gazete devlet
  tbk tmk ttk tck hmk iik kmk huak tkhk kvkk gvk vuk ktk kdv ötv mtv tüfe üfe yi tüik tcmb sgk işkur dask uyap uets kep
  agi ubgt bes isg ptt eft fast atm pos sms whatsapp iban tc tckn vkn mersis tl usd eur gbp
  ltd şti limited anonim şirketi sanayi san ticaret tic inşaat gıda tekstil turizm otomotiv lojistik nakliyat
  pazarlama gayrimenkul holding bankası belediyesi mahalle cadde sokak`;

/** What mediators write about. With a capital, these are still not taken for a stranger's name. */
export const EVERYDAY_WORDS = `
  işbu protokol mecur ibraname taahhütname muvafakatname ihtarname dekont depozito stopaj muaccel mahsup müşteki
  bonservis referans bordro puantaj mesai vardiya maaş avans harcırah zimmet istifa emekli kod şifre parola personel
  bilgisayar dizüstü laptop tablet telefon cep hat internet modem yazıcı kamera televizyon uydu anten alarm cihaz
  kombi klima petek kalorifer kazan şofben termosifon soba baca asansör hidrofor jeneratör tesisat musluk batarya
  lavabo klozet duşakabin küvet fayans seramik parke laminat boya badana sıva alçı mantolama yalıtım izolasyon tadilat
  kapı pencere cam panjur kepenk kilit kumanda perde halı avize dolap mobilya koltuk yatak masa sandalye tezgah raf
  buzdolabı fırın ankastre davlumbaz çamaşır bulaşık makine mutfak banyo tuvalet salon oda balkon teras çatı bodrum
  depo kömürlük garaj otopark bahçe havuz duvar tavan zemin merdiven tabela dükkan ofis mağaza villa site
  evcil hayvan kedi köpek gürültü koku rutubet nem küf çöp moloz sigara misafir emlakçı kapıcı
  araba otomobil motosiklet kamyon kamyonet traktör lastik motor şanzıman kaporta kasko yakıt kargo kurye
  temiz temizlik sağlam kırık bozuk arızalı eski beyaz net brüt nakit elden peşinat kapora sosyal medya yorum özür
  adres bey bina akıntı müdür müdürlüğü şube bayi nitekim dolayısıyla keza bilahare bununla özetle
  ancak sadece yahut yoksa dahi rağmen tüm kısmen derhal şahsen suretiyle re dair ekli liste rapor dosya dilekçe yazı
  daire büro makam kamu kurum idare yargı hakim savcı hakem tahkim uzman eksper sicil sistem üye yetki usul hükmü fıkra
  muhakeme asgari azami maktu cebri istinaf delil süreç gönüllü haklı haksız`;
