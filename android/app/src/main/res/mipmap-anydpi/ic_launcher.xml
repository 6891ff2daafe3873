<!-- The icon on Android 7, which has no adaptive icons. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
  <item>
    <shape android:shape="oval">
      <size android:width="48dp" android:height="48dp" />
      <solid android:color="@color/brand" />
    </shape>
  </item>
  <item
    android:bottom="10dp"
    android:drawable="@drawable/tenderway_logo"
    android:left="10dp"
    android:right="10dp"
    android:top="10dp" />
</layer-list>
