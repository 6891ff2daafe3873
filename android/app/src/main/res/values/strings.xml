<resources>
    <string name="app_name">Tenderway</string>
</resources>
