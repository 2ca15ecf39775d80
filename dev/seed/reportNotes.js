/** Notes of the sample reports, in the languages that the town's drivers write. */
export const REPORT_NOTES = {
  pothole_crack: [
    'Deep hole in the right lane, just after the bus stop.',
    'حفرة كبيرة وسط الشارع، ما تبين بالليل.',
    'چاڵێکی قووڵ لە لای ڕاست، ئاگاداری تایەکانتان بن.',
    'Langer Riss quer über beide Spuren.',
    'Two potholes in a row. Cars swerve into the other lane.',
    'Sağ şeritte derin çukur var, yavaşlayın.',
  ],
  traffic_light: [
    'All lights are dark. Nobody gives way.',
    'الإشارة واقفة على الأحمر من الصبح.',
    'ترافیکەکە ئیش ناکات.',
  ],
  accident: ['Two cars, left lane blocked. Police are there.', 'حادث بين سيارتين والطريق مزدحم.'],
  construction: [
    'هەڵکەندن بۆ بۆریی ئاو، تەنها یەک ساید کراوەیە.',
    'Trench for a water pipe, one lane open.',
    'Baustelle ohne Warnschild, direkt hinter der Kurve.',
  ],
  poor_lighting: [
    'ثلاثة أعمدة إنارة طافية قرب المدرسة.',
    'The street lamps are out along the whole block.',
    'Sokak lambaları yanmıyor.',
  ],
  flood_obstacle: ['Water across the road, about 20 cm deep.', 'ئاو شەقامەکەی گرتووە.'],
  other: ['Open manhole with no cover.', 'غطاء المنهول مرفوع، انتبهوا.', 'Kanaldeckel fehlt.'],
};
